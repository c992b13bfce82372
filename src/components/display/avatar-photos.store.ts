import { create } from 'zustand';

/** Photo URLs by the id that `Avatar` takes. An id without one shows initials. */
export const useAvatarPhotosStore = create<Record<string, string | null | undefined>>(() => ({}));

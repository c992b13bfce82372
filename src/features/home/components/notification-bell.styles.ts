import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  badge: { position: 'absolute', top: -2, right: -2, pointerEvents: 'none' },
}));

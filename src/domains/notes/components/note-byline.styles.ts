import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  // Separates an avatar with the warning tint from the note background, which is nearly the same colour.
  avatarRing: { margin: -2, padding: 2, borderRadius: radii.full, backgroundColor: colors.surface },
}));

import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(({ colors }) => ({
  highlight: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -4,
    left: 0,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

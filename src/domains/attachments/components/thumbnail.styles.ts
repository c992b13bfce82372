import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.inputBackground,
  },
  image: { width: '100%', height: '100%' },
}));

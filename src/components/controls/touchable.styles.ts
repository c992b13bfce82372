import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(({ colors }) => ({
  fade: { opacity: 0.65 },
  highlight: { backgroundColor: colors.inputBackground },
}));

import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(({ colors }) => ({
  thread: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.screenBackground },
}));

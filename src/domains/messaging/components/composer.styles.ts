import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  container: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  bar: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  inputBox: { paddingHorizontal: 14, borderRadius: sizes.touchTarget / 2 },
  message: { backgroundColor: colors.inputBackground },
  note: { backgroundColor: colors.noteBackground },
  noteIcon: { height: sizes.touchTarget },
  inputActions: { flexDirection: 'row', marginLeft: -spacing.sm, marginRight: -spacing.md },
  hint: { paddingHorizontal: spacing.sm },
}));

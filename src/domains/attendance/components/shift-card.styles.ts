import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.bubble },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  shiftText: { flexShrink: 1 },
  // Takes nearly all free width, so the button grows only after it has wrapped onto its own line.
  summary: { flexGrow: 100, flexShrink: 1 },
  status: {
    minHeight: sizes.pill,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.onFillTint,
  },
  statusDot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.gradientSuccess },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.onFill,
  },
  wideButton: { width: '100%' },
}));

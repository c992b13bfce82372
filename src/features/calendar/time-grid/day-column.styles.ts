import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  column: { flex: 1 },
  narrowColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  shift: { position: 'absolute', right: 0, left: 0, pointerEvents: 'none' },
  // Translucent, so that the hour lines show through.
  shiftTint: { backgroundColor: colors.success, opacity: 0.07 },
  shiftLabel: { paddingHorizontal: 10, paddingTop: spacing.xs },
  narrowShiftLabel: { padding: spacing.xs, fontSize: 10, lineHeight: 13 },
  entries: { flex: 1, pointerEvents: 'box-none' },
  wideEntries: { marginLeft: 6, marginRight: 10 },
  block: { position: 'absolute', padding: 1 },
  wideBlock: { paddingHorizontal: 2 },
  nowLine: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: { top: -4, left: -5, width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.danger },
}));

import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { sizes, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  gutters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  fullBleed: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  grid: { flexWrap: 'wrap' },
  // Two tiles fit on a row, and three do not.
  tile: { flexBasis: '40%', flexGrow: 1, gap: 2, padding: spacing.md },
  fullWidthTile: { flexBasis: '100%' },
  // Keeps the values of a row aligned when one title wraps.
  tileTitle: { flexGrow: 1 },
  sparkline: { minHeight: sizes.touchTarget },
  valueRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  rowValue: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));

import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';
import { HOUR_LABEL_WIDTH } from '../time-grid/grid-metrics';

export const useStyles = createStyleHook(({ colors }) => ({
  strip: { overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.border },
  days: { flexDirection: 'row', paddingHorizontal: spacing.md },
  columnHeaders: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primaryFill },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));

import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const CARD_HIT_SLOP = { top: spacing.xs, bottom: spacing.xs };

export const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  // Two title lines and the details fit a one-hour card at MAX_GRID_FONT_SCALE.
  title: { lineHeight: 17 },
  details: { lineHeight: 15 },
  singleLine: { justifyContent: 'center', paddingVertical: 0 },
  weekCard: { paddingLeft: 2, paddingRight: 0, paddingVertical: 3, borderRadius: 6 },
  weekText: { flexShrink: 0, fontSize: 10, lineHeight: 13, letterSpacing: -0.3 },
  mergedBadge: {
    position: 'absolute',
    top: -spacing.sm,
    right: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
    pointerEvents: 'none',
  },
}));

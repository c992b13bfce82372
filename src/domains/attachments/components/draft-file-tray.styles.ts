import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, sizes, spacing } from '@/styles/tokens';

export const TILE_HEIGHT = 68;

export const useStyles = createStyleHook(({ colors }) => ({
  tray: { paddingLeft: spacing.md },
  // The padding keeps the remove button inside the item, where Android delivers touches to it.
  item: { paddingTop: spacing.lg, paddingRight: spacing.lg },
  card: {
    justifyContent: 'center',
    maxWidth: 280,
    minHeight: TILE_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs,
  },
  removeCircle: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.toastBackground,
  },
}));

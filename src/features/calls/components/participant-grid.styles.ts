import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  cell: { flexGrow: 1, padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.callScrim,
  },
}));

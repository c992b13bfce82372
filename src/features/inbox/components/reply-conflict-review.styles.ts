import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii, spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(({ colors }) => ({
  subtitle: { marginTop: -spacing.sm },
  card: { padding: 14, borderRadius: radii.card },
  colleagueCard: { borderWidth: 1, borderColor: colors.border },
  ownCard: { backgroundColor: colors.primaryTint },
}));

import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const GRID_WIDTH = 240;

export const useStyles = createStyleHook(() => ({
  list: { marginBottom: spacing.xs },
  grid: { flexWrap: 'wrap', width: GRID_WIDTH, marginTop: spacing.xs },
}));

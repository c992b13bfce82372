import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const GRID_WIDTH = 240;

export const useStyles = createStyleHook(() => ({
  grid: { flexWrap: 'wrap', width: GRID_WIDTH, marginVertical: spacing.xs },
}));

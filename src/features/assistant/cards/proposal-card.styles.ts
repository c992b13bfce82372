import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  dismissButton: { alignSelf: 'flex-start', margin: -spacing.md },
  outcome: { flexWrap: 'wrap', justifyContent: 'space-between' },
  openButton: { margin: -spacing.md, marginLeft: 0 },
}));

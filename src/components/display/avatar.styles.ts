import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
}));

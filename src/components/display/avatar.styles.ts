import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  // Covers the initials, which show while it loads and when it fails.
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.full },
}));

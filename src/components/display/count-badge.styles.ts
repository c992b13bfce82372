import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { radii } from '@/styles/tokens';

export const useStyles = createStyleHook(() => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
  },
}));

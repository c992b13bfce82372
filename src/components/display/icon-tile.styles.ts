import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));

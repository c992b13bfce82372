import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));

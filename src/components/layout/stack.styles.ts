import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
}));

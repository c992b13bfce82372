import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  text: { flexShrink: 1, textAlign: 'left' },
  centered: { textAlign: 'center' },
  flexible: { flex: 1 },
}));

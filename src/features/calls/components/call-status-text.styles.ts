import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  text: { fontVariant: ['tabular-nums'] },
}));

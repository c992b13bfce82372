import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { themes } from '@/styles/theme';

export const useStyles = createStyleHook(() => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: themes.dark.colors.screenBackground },
}));

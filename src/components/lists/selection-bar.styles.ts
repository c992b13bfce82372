import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  // The padding of the text button aligns its label with the gutter.
  header: { paddingRight: 0 },
}));

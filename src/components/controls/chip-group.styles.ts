import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));

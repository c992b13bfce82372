import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 26,
    pointerEvents: 'none',
  },
  bar: { width: 2.5, minHeight: 3, borderRadius: 2 },
  unplayed: { opacity: 0.3 },
}));

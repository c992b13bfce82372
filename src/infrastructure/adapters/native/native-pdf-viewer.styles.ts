import { createStyleHook } from '../../theme/create-style-hook';

export const useStyles = createStyleHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.screenBackground },
}));

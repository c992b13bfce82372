import { StyleSheet } from 'react-native';
import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(({ colors }) => ({
  content: { flex: 1 },
  // Not `display: 'none'`, which would discard the native views and their scroll positions.
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
  centered: { alignItems: 'center', justifyContent: 'center' },
}));

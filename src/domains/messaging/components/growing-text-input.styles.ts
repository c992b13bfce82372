import { createStyleHook } from '@/infrastructure/theme/create-style-hook';

export const useStyles = createStyleHook(() => ({
  container: { flex: 1 },
  text: { paddingTop: 11, paddingBottom: 11, fontSize: 16, lineHeight: 22 },
  invisibleCopy: { opacity: 0 },
  wrapDetector: { position: 'absolute', bottom: 0, width: '100%', opacity: 0, pointerEvents: 'none' },
  input: { position: 'absolute', width: '100%', height: '100%', textAlignVertical: 'top' },
}));

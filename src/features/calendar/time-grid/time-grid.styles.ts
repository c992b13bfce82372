import { minutesInDay } from 'date-fns/constants';
import { createStyleHook } from '@/infrastructure/theme/create-style-hook';
import { spacing } from '@/styles/tokens';
import { getMinuteOffset, HOUR_LABEL_WIDTH } from './grid-metrics';

const WHOLE_DAY_BLOCK_HEIGHT = 38;

export const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    height: getMinuteOffset(minutesInDay),
    marginVertical: spacing.lg,
    paddingLeft: HOUR_LABEL_WIDTH,
  },
  hour: { position: 'absolute', right: 0, left: 0, height: 2 * spacing.lg, flexDirection: 'row', alignItems: 'center' },
  gutter: { width: HOUR_LABEL_WIDTH },
  gutterLabel: { paddingRight: 6, textAlign: 'right', fontSize: 11, lineHeight: 14 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  wholeDayRow: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 2.7 * WHOLE_DAY_BLOCK_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  wholeDayContent: { flexDirection: 'row', paddingVertical: spacing.xs },
  wholeDayLabel: { justifyContent: 'center', width: HOUR_LABEL_WIDTH, height: WHOLE_DAY_BLOCK_HEIGHT },
  wholeDayBlock: { height: WHOLE_DAY_BLOCK_HEIGHT, paddingVertical: 1, paddingHorizontal: '3%' },
}));

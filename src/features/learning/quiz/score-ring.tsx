import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '@/components/display/app-text';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { Tone } from '@/styles/theme';
import { useStyles } from './score-ring.styles';

const SIZE = 144;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreRing({ score, tone }: { score: number; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="metricValue" maxFontSizeMultiplier={1.3} style={styles.score}>
        {t('enrollments.percentage', { value: score })}
      </AppText>
    </View>
  );
}

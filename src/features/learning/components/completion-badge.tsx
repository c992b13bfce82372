import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { ColorName } from '@/styles/theme';

const CONFETTI_PIECES: { x: number; y: number; angleDeg: number; color: ColorName }[] = [
  { x: 22, y: 52, angleDeg: -30, color: 'accent' },
  { x: 58, y: 14, angleDeg: 40, color: 'star' },
  { x: 14, y: 112, angleDeg: 20, color: 'violet' },
  { x: 44, y: 152, angleDeg: -50, color: 'success' },
  { x: 176, y: 16, angleDeg: -45, color: 'violet' },
  { x: 210, y: 56, angleDeg: 25, color: 'success' },
  { x: 216, y: 116, angleDeg: -20, color: 'star' },
  { x: 186, y: 150, angleDeg: 55, color: 'accent' },
];

export function CompletionBadge(): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View entering={ZoomIn} aria-hidden>
      <Svg width={240} height={176}>
        {CONFETTI_PIECES.map(({ x, y, angleDeg, color }) => (
          <Rect
            key={x}
            width={14}
            height={6}
            rx={3}
            fill={colors[color]}
            transform={`translate(${x} ${y}) rotate(${angleDeg})`}
          />
        ))}
        <Circle cx={120} cy={88} r={68} fill={colors.successTint} />
        <Circle cx={120} cy={88} r={48} fill={colors.success} />
        <Path
          d="M99 89l15 15 28-31"
          fill="none"
          stroke={colors.surface}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

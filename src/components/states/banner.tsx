import type { ReactElement } from 'react';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { Tone } from '@/styles/theme';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Row } from '../layout/stack';
import { useStyles } from './banner.styles';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** For a banner inside a screen's gutters. */
  isRounded?: boolean;
}

export function Banner({ icon, message, tone = 'neutral', action, isRounded }: BannerProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Row aria-live="polite" style={[styles.banner, isRounded && styles.rounded, { backgroundColor }]}>
      <Icon name={icon} size={17} color={tone} />
      <AppText variant="bodySmall" color={tone} isFlexible style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodySmall" weight="bold" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

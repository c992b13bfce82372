import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { formatBadgeCount } from '@/components/display/count-badge';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import type { Tone } from '@/styles/theme';
import { useStyles } from './unread-tile.styles';

interface UnreadTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  onPress: () => void;
}

export function UnreadTile({ icon, tone, label, count, onPress }: UnreadTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={count ? t('common.withUnreadCount', { label, count }) : label}
      style={styles.tile}
    >
      <Row>
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatBadgeCount(count)}
        </AppText>
      </Row>
      <AppText variant="bodySmall" weight="semibold" numberOfLines={1}>
        {label}
      </AppText>
    </Card>
  );
}

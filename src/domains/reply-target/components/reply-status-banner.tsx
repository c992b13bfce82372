import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { useReplyStatus } from '../use-reply-status.hook';
import { useStyles } from './reply-status-banner.styles';

export function ReplyStatusBanner({ waitingSince }: { waitingSince: string | null }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const status = useReplyStatus(waitingSince);
  if (!status) return null;

  return (
    <Row gap="xs" style={[styles.banner, { backgroundColor: colors[`${status.tone}Tint`] }]}>
      <Icon name={status.icon} size={14} color={status.tone} />
      <AppText variant="caption" weight="semibold" color={status.tone}>
        {status.label}
      </AppText>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import type { TicketDeadline, TicketDetail, TicketStatus } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { getDeadlineStatus, getRunningDueAt } from '../deadline-status';
import { useStyles } from './deadline-cards.styles';

interface DeadlineCardProps {
  title: string;
  deadline: TicketDeadline;
  status: TicketStatus;
}

function DeadlineCard({ title, deadline, status }: DeadlineCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDay } = useFormatters();
  const now = useCurrentTime();
  const { label, tone, icon } = getDeadlineStatus(t, deadline, status, now);
  const dueAt = getRunningDueAt(deadline, status);
  const dueTime = dueAt && (isSameDay(dueAt, now) ? formatTime(dueAt) : `${formatDay(dueAt)}, ${formatTime(dueAt)}`);

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <Row gap="xs">
        {icon && !dueTime && <Icon name={icon} size={17} color={tone} />}
        <View style={styles.value}>
          {dueTime !== null && (
            <AppText variant="bodySmall" weight="semibold">
              {dueTime}
            </AppText>
          )}
          <AppText variant="bodySmall" weight="semibold" color={tone === 'neutral' ? 'textMuted' : tone}>
            {label}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

export function DeadlineCards({
  ticket: { firstResponse, resolution, status },
}: {
  ticket: TicketDetail;
}): ReactElement {
  const { t } = useTranslation();
  const resolutionTitle = t(`helpdesk.deadlines.${getRunningDueAt(resolution, status) ? 'resolveBy' : 'resolution'}`);
  return (
    <Row align="stretch">
      <DeadlineCard title={t('helpdesk.deadlines.firstResponse')} deadline={firstResponse} status={status} />
      <DeadlineCard title={resolutionTitle} deadline={resolution} status={status} />
    </Row>
  );
}

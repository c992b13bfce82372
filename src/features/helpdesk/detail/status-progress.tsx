import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import type { Ticket } from '@/infrastructure/api/generated';
import { zTicketStatus } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createTicketActivityQuery } from '../ticket.service';
import { listReachedStatuses } from './reached-statuses';
import { useStyles } from './ticket-detail.styles';

export function StatusProgress({ ticket: { id, status } }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reachedStatuses = listReachedStatuses(status, useQuery(createTicketActivityQuery(id)).data?.items ?? []);

  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${t('helpdesk.fields.status')}: ${t(`tickets.statuses.${status}`)}`}
    >
      {zTicketStatus.options.map((step) => (
        <Column key={step} gap="xs" style={styles.step}>
          <View style={[styles.stepBar, reachedStatuses.includes(step) && styles.reachedStepBar]} />
          <AppText
            variant="caption"
            weight={step === status ? 'semibold' : 'medium'}
            color={step === status ? 'primary' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`tickets.statuses.${step}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import type { TicketStatus } from '@/infrastructure/api/generated';
import { zTicketStatus } from '@/infrastructure/api/generated/zod.gen';
import { useStyles } from './ticket-detail.styles';

export function StatusProgress({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = zTicketStatus.options.indexOf(status);

  return (
    <Row accessible role="img" aria-label={`${t('helpdesk.fields.status')}: ${t(`tickets.statuses.${status}`)}`}>
      {zTicketStatus.options.map((step, index) => (
        <Column key={step} gap="xs" style={styles.step}>
          <View style={[styles.stepBar, index <= currentIndex && styles.reachedStepBar]} />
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { formatAddress } from '@/domains/contacts/contact-format';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactImportRow } from '@/infrastructure/api/generated';
import { useCardListStyles } from './card-list.styles';

export function ImportRowCard({ row }: { row: ContactImportRow }): ReactElement {
  const { rowNumber, name, address, rejection, contactId } = row;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const detail = rejection
    ? t(`contactImport.rejections.${rejection.reason}`, { value: rejection.value })
    : address && formatAddress(address);
  return (
    <Card
      style={useCardListStyles().card}
      onPress={contactId === null ? undefined : (): void => navigation.navigate('Contact', { contactId })}
    >
      <Row align="flex-start">
        <Column isFlexible>
          <AppText weight="semibold" numberOfLines={1}>
            {name ?? t('contactImport.report.noName')}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="bodySmall" color="textMuted">
              {detail}
            </AppText>
          )}
        </Column>
        <Pill label={t('contactImport.report.row', { rowNumber })} tone={rejection ? 'danger' : 'neutral'} />
      </Row>
    </Card>
  );
}

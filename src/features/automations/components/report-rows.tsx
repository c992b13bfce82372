import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AutomationSubject } from '@/infrastructure/api/generated';
import { type Appearance, type CatalogueProps, getAppearance } from '../catalogue';
import type { ReportLine } from '../texts/report-lines';
import { localizeText, useTextContext } from '../texts/text-context';

const APPEARANCE_BY_STATUS: Record<ReportLine['status'], Appearance> = {
  matched: { icon: 'checkmark-circle', tone: 'success' },
  unmatched: { icon: 'close-circle-outline', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'danger' },
  pending: { icon: 'time-outline', tone: 'warning' },
  skipped: { icon: 'remove-circle-outline', tone: 'neutral' },
  rolled_back: { icon: 'arrow-undo-circle-outline', tone: 'neutral' },
};

export function ReportLineRow({ status, title, detail }: ReportLine): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  const isCheck = status === 'matched' || status === 'unmatched';
  const statusLabel = isCheck ? t(`automations.report.${status}`) : t(`automations.actionStatuses.live.${status}`);
  return (
    <ListRow
      leading={
        <View accessible role="img" aria-label={statusLabel}>
          <Icon name={icon} color={tone} />
        </View>
      }
      title={title}
      subtitle={detail}
    />
  );
}

/** Opens the record, if its type has a screen. */
export function SubjectRow({ catalogue, subject }: CatalogueProps & { subject: AutomationSubject }): ReactElement {
  const context = useTextContext(catalogue);
  const navigation = useAppNavigation();
  const openersByType: Partial<Record<string, () => void>> = {
    conversation: () => navigation.navigate('Conversation', { conversationId: subject.id }),
    contact: () => navigation.navigate('Contact', { contactId: subject.id }),
    ticket: () => navigation.navigate('Ticket', { ticketId: subject.id }),
  };
  const openSubject = openersByType[subject.type];

  return (
    <ListRow
      leading={<IconTile {...getAppearance(catalogue.subjectTypes.find(({ type }) => type === subject.type))} />}
      title={subject.title}
      subtitle={localizeText(context, subject.subtitle)}
      hasChevron={openSubject !== undefined}
      onPress={openSubject}
    />
  );
}

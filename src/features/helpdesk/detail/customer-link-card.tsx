import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { FileSummary } from '@/domains/attachments/components/file-summary';
import { ViewerLink } from '@/domains/attachments/components/viewer-link';
import { MessageText } from '@/domains/messaging/components/message-text';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { LinkedCustomer, TicketLink } from '@/infrastructure/api/generated';
import { CustomerRow } from './customer-row';
import { useStyles } from './ticket-detail.styles';

export function CustomerLinkCard({
  link: { customer, excerpt, attachments },
}: {
  link: TicketLink;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasSharedContent = excerpt !== '' || attachments.length > 0;
  if (!customer && !hasSharedContent) return null;

  function openCustomer({ conversationId, contactId }: LinkedCustomer): void {
    if (conversationId) navigation.push('Conversation', { conversationId });
    else navigation.push('Contact', { contactId });
  }

  return (
    <Card hasDividers>
      {customer && <CustomerRow customer={customer} onPress={() => openCustomer(customer)} />}
      {hasSharedContent && (
        <Column gap="sm" style={styles.sharedContent}>
          {!customer && (
            <AppText variant="caption" color="textMuted">
              {t('helpdesk.link.shared')}
            </AppText>
          )}
          {excerpt !== '' && (
            <View style={styles.excerpt}>
              <MessageText text={excerpt} />
            </View>
          )}
          {attachments.map((file) => (
            <ViewerLink key={file.storageKey} file={file}>
              <FileSummary file={file} />
            </ViewerLink>
          ))}
        </Column>
      )}
    </Card>
  );
}

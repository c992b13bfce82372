import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { formatAddress } from '@/domains/contacts/contact-format';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Contact, ContactDuplicate } from '@/infrastructure/api/generated';
import { dismissDuplicate } from '../contact-merge.service';
import { useStyles } from './duplicate-card.styles';

function formatContactDetails({ org, email, phone }: Contact, unverifiedEmail: string | null): string | undefined {
  const address = email ?? phone ?? unverifiedEmail;
  return [org, address && formatAddress(address)].filter(Boolean).join('\n') || undefined;
}

export function DuplicateCard({ duplicate }: { duplicate: ContactDuplicate }): ReactElement {
  const { target, source, reason, unverifiedEmail } = duplicate;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Card hasDividers style={styles.card}>
      <Row style={styles.section}>
        <Icon name="git-merge" size={17} color="primary" />
        <AppText variant="bodySmall" weight="semibold" color="primary" isFlexible>
          {t(`contactMerge.reasons.${reason}`)}
        </AppText>
      </Row>
      {[target, source].map((contact) => (
        <ListRow
          key={contact.id}
          title={contact.name}
          isCompact
          subtitle={formatContactDetails(contact, unverifiedEmail)}
          leading={<Avatar id={contact.id} name={contact.name} size={40} />}
          hasChevron
          onPress={() => navigation.push('Contact', { contactId: contact.id })}
        />
      ))}
      <Row align="stretch" style={styles.section}>
        <Button
          isFlexible
          variant="text"
          label={t('contactMerge.dismiss')}
          onPress={() => void dismissDuplicate(duplicate).catch(showErrorToast)}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t('contactMerge.review')}
          onPress={() => navigation.navigate('ContactMerge', { targetId: target.id, sourceId: source.id })}
        />
      </Row>
    </Card>
  );
}

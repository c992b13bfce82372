import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { formatAddress } from '@/domains/contacts/contact-format';
import { useContactFieldDisplay } from '@/domains/contacts/use-contact-field-display.hook';
import { copyText } from '@/domains/messaging/clipboard.service';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactAddress, ContactDetail, ContactOverview } from '@/infrastructure/api/generated';
import { callPhone } from '../contact-sharing.service';
import { useStyles } from './contact-details-card.styles';

interface AddressRowProps extends ContactAddress {
  listName: 'phones' | 'emails';
  isMarkedPrimary: boolean;
  onMessage: () => void;
}

interface ContactDetailsCardProps {
  contact: ContactDetail;
  overview: ContactOverview | undefined;
}

function AddressRow({ listName, value, label, isMarkedPrimary, onMessage }: AddressRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isPhone = listName === 'phones';
  return (
    <>
      <ListRow
        isCompact
        icon={isPhone ? 'call-outline' : 'mail-outline'}
        title={formatAddress(value)}
        subtitle={isMarkedPrimary ? t('contactRecord.primary') : undefined}
        value={label ? t(`contactRecord.addressLabels.${label}`) : undefined}
        onPress={sheet.openSheet}
      />
      <ActionSheet
        {...sheet.controlProps}
        title={formatAddress(value)}
        actions={[
          {
            icon: 'call-outline',
            label: t('contactRecord.actions.call'),
            isHidden: !isPhone,
            onPress: () => callPhone(value),
          },
          { icon: 'chatbubble-outline', label: t('contactRecord.conversations.start'), onPress: onMessage },
          {
            icon: 'copy-outline',
            label: t('contactRecord.copy'),
            onPress: () => void copyText(value).catch(showErrorToast),
          },
        ]}
      />
    </>
  );
}

function FieldGrid({ contact }: { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { customFields, getLabel, getText } = useContactFieldDisplay();
  const filledFieldIds = customFields.map(({ id }) => id).filter((id) => id in contact.customFields);
  return (
    <View style={styles.grid}>
      {['ownerId', ...filledFieldIds].map((fieldKey) => (
        <View key={fieldKey} accessible style={styles.cell}>
          <AppText variant="caption" color="textMuted">
            {getLabel(fieldKey)}
          </AppText>
          <AppText weight="semibold" selectable>
            {getText(contact, fieldKey) ?? t('contactRecord.noOwner')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ContactDetailsCard({ contact, overview }: ContactDetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { org } = contact;
  return (
    <Card hasDividers>
      {(['phones', 'emails'] as const).flatMap((listName) =>
        contact[listName].map((address, index, addresses) => (
          <AddressRow
            {...address}
            key={address.value}
            listName={listName}
            isMarkedPrimary={index === 0 && addresses.length > 1}
            onMessage={() => navigation.navigate('NewConversation', { contactId: contact.id, address: address.value })}
          />
        )),
      )}
      {overview?.unverifiedEmails.map((email) => (
        <ListRow
          key={`unverified:${email}`}
          isCompact
          icon="mail-unread-outline"
          title={email}
          subtitle={t('contactRecord.unverifiedEmail')}
        />
      ))}
      {org !== null && overview !== undefined && overview.colleagueCount > 0 && (
        <ListRow
          icon="business-outline"
          title={org}
          value={t('contactRecord.colleagueCount', { count: overview.colleagueCount })}
          hasChevron
          onPress={() => navigation.push('ContactGroup', { group: 'colleagues', org })}
        />
      )}
      <FieldGrid contact={contact} />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { formatAddress } from '@/domains/contacts/contact-format';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { callPhone } from '../contact-sharing.service';
import { useMessageAction } from '../hooks/use-message-action.hook';
import { useStyles } from './contact-actions.styles';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ContactActionsProps {
  contact: ContactDetail;
  onAddNote: () => void;
}

function ActionTile({ icon, label, isDisabled, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color="primary" />
      <AppText variant="caption" weight="semibold" color="primary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ContactActions({ contact, onAddNote }: ContactActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const phoneSheet = useSheet();
  const openMessage = useMessageAction(contact);

  function startCall(): void {
    if (contact.phones.length > 1) phoneSheet.openSheet();
    else if (contact.phone !== null) callPhone(contact.phone);
  }

  return (
    <Row align="stretch" style={styles.actions}>
      <ActionTile
        icon="chatbubble"
        label={t('contactRecord.actions.message')}
        isDisabled={contact.blockedAt !== null}
        onPress={openMessage}
      />
      <ActionTile
        icon="call"
        label={t('contactRecord.actions.call')}
        isDisabled={contact.phone === null}
        onPress={startCall}
      />
      <ActionTile icon="create" label={t('contactRecord.actions.note')} onPress={onAddNote} />
      <ActionTile
        icon="help-buoy"
        label={t('tickets.name')}
        onPress={() => navigation.navigate('NewTicket', { contactId: contact.id })}
      />
      <OptionSheet
        {...phoneSheet.controlProps}
        title={t('contactRecord.actions.call')}
        options={contact.phones.map(({ value, label }) => ({
          value,
          icon: 'call-outline',
          label: formatAddress(value),
          description: label ? t(`contactRecord.addressLabels.${label}`) : undefined,
        }))}
        onSelect={callPhone}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { ContentRow } from '@/domains/channels/components/content-row';
import { openLink } from '@/domains/messaging/open-link';
import type { WhatsappContent } from '@/infrastructure/api/generated';
import { useStyles } from './whatsapp-content-view.styles';

export function LocationCard({ location }: { location: Extract<WhatsappContent, { type: 'location' }> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { latitude, longitude, name, address } = location;

  function openMap(): void {
    const baseUrl = Platform.OS === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
    openLink(`${baseUrl}?q=${latitude},${longitude}`);
  }

  return (
    <Touchable role="link" onPress={openMap}>
      <ContentRow
        icon="location"
        tone="success"
        title={name || t('whatsapp.location')}
        subtitle={address || `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`}
      />
      <AppText variant="bodySmall" weight="semibold" color="primary" style={styles.detail}>
        {t('whatsapp.openMap')}
      </AppText>
    </Touchable>
  );
}

import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { ContentRow } from '@/domains/channels/components/content-row';
import { MessageText } from '@/domains/messaging/components/message-text';
import type { CustomerMessage } from '@/infrastructure/api/generated';
import { formatIdentifier } from '../template-text';
import { LocationCard } from './location-card';
import { OrderCard } from './order-card';
import { useStyles } from './whatsapp-content-view.styles';

function ContentLabel({ icon, text, isOnFill }: { icon: IconName; text: string; isOnFill?: boolean }): ReactElement {
  const styles = useStyles();
  const color = isOnFill ? 'onFillMuted' : 'textMuted';
  return (
    <Row gap="xs" style={styles.label}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" color={color} numberOfLines={2}>
        {text}
      </AppText>
    </Row>
  );
}

function TypeSpecificContent({ message }: { message: CustomerMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = message.details.whatsapp?.content;

  switch (content?.type) {
    case 'location':
      return <LocationCard location={content} />;
    case 'order':
      return <OrderCard order={content} />;
    case 'contacts':
      return content.contacts.map(({ name, phones }, index) => (
        <Fragment key={index}>
          <ContentRow icon="person" tone="teal" title={name} subtitle={t('whatsapp.sharedContact')} />
          {phones.length > 0 && <MessageText text={phones.join('\n')} />}
        </Fragment>
      ));
    case 'form':
      return (
        <>
          <ContentRow icon="clipboard" tone="primary" title={t('whatsapp.form')} />
          {content.fields.map(({ name, value }) => (
            <Column key={name} style={styles.detail}>
              <AppText variant="caption" color="textMuted">
                {formatIdentifier(name)}
              </AppText>
              <MessageText text={value} />
            </Column>
          ))}
        </>
      );
    case 'media': {
      const isDownloading = message.attachments.length === 0 && !message.details.notices;
      const title = t(`whatsapp.media.${content.mediaType}`);
      return (
        isDownloading && (
          <ContentRow icon="cloud-download" tone="primary" title={title} subtitle={t('whatsapp.downloading')} />
        )
      );
    }
    case 'unsupported':
      return (
        <ContentRow
          icon="help"
          tone="neutral"
          title={t('whatsapp.unsupported.title')}
          subtitle={t('whatsapp.unsupported.message')}
        />
      );
    case 'welcome_request':
      return <ContentLabel icon="chatbubble-outline" text={t('whatsapp.labels.welcomeRequest')} />;
    case 'choice':
      return <ContentLabel icon="radio-button-on" text={t('whatsapp.labels.choice')} />;
    case 'reaction':
      return <ContentLabel icon="happy-outline" text={t('whatsapp.labels.reaction')} />;
    case 'system':
      return <ContentLabel icon="information-circle-outline" text={t('whatsapp.labels.system')} />;
    case 'template':
      return (
        <ContentLabel
          icon="reader-outline"
          text={t('whatsapp.labels.template')}
          isOnFill={message.deliveryState !== 'failed'}
        />
      );
    default:
      return null;
  }
}

/** What a WhatsApp message shows above its text. */
export function WhatsappContentView({ message }: { message: CustomerMessage }): ReactElement {
  const { t } = useTranslation();
  const { isForwarded, referralHeadline, editedAtSeconds } = message.details.whatsapp ?? {};
  return (
    <>
      {isForwarded && <ContentLabel icon="arrow-redo" text={t('whatsapp.labels.forwarded')} />}
      {editedAtSeconds !== undefined && <ContentLabel icon="pencil" text={t('whatsapp.labels.edited')} />}
      {referralHeadline !== undefined && (
        <ContentLabel
          icon="megaphone-outline"
          text={[t('whatsapp.labels.referral'), referralHeadline].filter(Boolean).join(' · ')}
        />
      )}
      <TypeSpecificContent message={message} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { ContentRow } from '@/domains/channels/components/content-row';
import type { WhatsappContent } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './whatsapp-content-view.styles';

export function OrderCard({ order }: { order: Extract<WhatsappContent, { type: 'order' }> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useFormatters();
  const count = order.items.reduce((sum, { quantity }) => sum + quantity, 0);

  return (
    <>
      <ContentRow icon="cart" tone="violet" title={t('whatsapp.order')} subtitle={t('whatsapp.itemCount', { count })} />
      {order.items.map(({ productId, quantity, price, currency }, index) => (
        <Row key={index} gap="xl" style={styles.detail}>
          <AppText variant="bodySmall">{`${quantity} × ${productId}`}</AppText>
          <AppText variant="bodySmall" weight="semibold">
            {(quantity * price).toLocaleString(locale, { style: 'currency', currency })}
          </AppText>
        </Row>
      ))}
    </>
  );
}

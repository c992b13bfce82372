import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Column, Row } from '@/components/layout/stack';
import type { AssistantStatus } from '@/infrastructure/api/generated';

export function AssistantHeading({ status }: { status: AssistantStatus | undefined }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <IconTile icon="sparkles" tone="violet" size={40} />
      <Column isFlexible>
        <Row align="baseline">
          <AppText variant="heading" role="heading">
            {t('assistant.title')}
          </AppText>
          <AppText variant="caption" color="violet" numberOfLines={1} isFlexible>
            {status?.modelName}
          </AppText>
        </Row>
        {status && status.modelName !== null && (
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
            {t('assistant.remainingRequests', { count: status.remainingRequestCount })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

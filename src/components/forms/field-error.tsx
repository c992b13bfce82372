import type { ReactElement } from 'react';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';
import { Row } from '../layout/stack';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="bodySmall" color="danger" isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

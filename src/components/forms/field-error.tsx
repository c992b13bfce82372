import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';
import { Row } from '../layout/stack';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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

import type { PropsWithChildren, ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { useStyles } from './failure-notice.styles';

interface FailureActionProps {
  label: string;
  isSecondary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function FailureAction({ label, isSecondary, isDisabled, onPress }: FailureActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.action}>
      <AppText variant="caption" weight="bold" color={isSecondary || isDisabled ? 'textMuted' : 'danger'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface FailureNoticeProps extends PropsWithChildren {
  title: string;
  reason?: string;
}

/** Goes under a failed message. `children` are its `FailureAction`s. */
export function FailureNotice({ title, reason, children }: FailureNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="flex-end">
      <Row gap="xs">
        <Icon name="alert-circle" size={14} color="danger" />
        <AppText variant="caption" color="danger">
          {title}
        </AppText>
        {children}
      </Row>
      {reason !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.reason}>
          {reason}
        </AppText>
      )}
    </Column>
  );
}

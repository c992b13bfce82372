import type { PropsWithChildren, ReactElement } from 'react';
import { spacing } from '@/styles/tokens';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Column, Row } from './stack';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="heading" role="heading" isFlexible>
          {title}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} hitSlop={spacing.md}>
            <AppText variant="bodySmall" weight="semibold" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

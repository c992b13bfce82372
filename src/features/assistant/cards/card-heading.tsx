import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';

/** The size of the avatar or icon tile at the start of a card. */
export const LEADING_SIZE = 40;

export interface CardHeadingProps {
  leading: ReactElement;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function CardHeading({ leading, title, subtitle, trailing }: CardHeadingProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column isFlexible>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {subtitle}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

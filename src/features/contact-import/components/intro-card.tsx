import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { useStyles } from './intro-card.styles';

interface IntroCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

export function IntroCard({ icon, title, message, children }: IntroCardProps): ReactElement {
  return (
    <Card style={useStyles().card}>
      <Column gap="sm" align="center">
        <IconTile icon={icon} size={64} />
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

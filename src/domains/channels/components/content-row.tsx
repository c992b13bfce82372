import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Column, Row } from '@/components/layout/stack';
import type { Tone } from '@/styles/theme';
import { useStyles } from './content-row.styles';

interface ContentRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  isOnFill?: boolean;
}

/** Stands in a bubble for something that is neither text nor a file. */
export function ContentRow({ icon, tone, title, subtitle, isOnFill }: ContentRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column style={styles.texts}>
        <AppText weight="semibold" color={isOnFill ? 'onFill' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="bodySmall" color={isOnFill ? 'onFillMuted' : 'textMuted'}>
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

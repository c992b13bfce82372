import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { useStyles } from './entry-row.styles';

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="caption" weight="semibold" color="textMuted" role="heading" style={useStyles().sectionLabel}>
      {title}
    </AppText>
  );
}

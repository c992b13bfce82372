import type { ReactElement } from 'react';
import { Image } from 'expo-image';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import logoImage from '../../../../assets/logo.png';
import { useStyles } from './auth-heading.styles';

export function AuthHeading({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Image source={logoImage} accessibilityLabel="Kontor" style={styles.logo} />
      <AppText variant="screenTitle" color="primary" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textMuted">{subtitle}</AppText>}
    </Column>
  );
}

import type { ReactElement } from 'react';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import logoImage from '../../../../assets/logo.png';
import { useStyles } from './lock-logo.styles';

export function LockLogo(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
      <View style={styles.badge}>
        <Icon name="lock-closed" size={17} color="primary" />
      </View>
    </View>
  );
}

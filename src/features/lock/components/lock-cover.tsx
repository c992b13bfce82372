import type { ReactElement } from 'react';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { TopLayer } from '@/components/overlays/top-layer';
import { CallBarLayout } from '@/domains/calls/components/call-bar-layout';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { LockScreen } from '../screens/lock.screen';
import { useStyles } from './lock-gate.styles';
import { LockLogo } from './lock-logo';

/** Covers the whole window, so it draws the bar of a minimized call itself. */
export function LockCover({ isLocked }: { isLocked: boolean }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();

  return (
    <TopLayer>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.cover, !isLocked && styles.centered]}>
        {isLocked ? (
          <CallBarLayout>
            <LockScreen />
          </CallBarLayout>
        ) : (
          <LockLogo />
        )}
      </View>
    </TopLayer>
  );
}

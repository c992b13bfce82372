import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent } from 'react';
import { StatusBar } from 'expo-status-bar';
import { BackHandler, Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TopLayer } from '@/components/overlays/top-layer';
import { ThemeOverrideContext } from '@/infrastructure/theme/use-theme.hook';
import { TRANSITION_DURATION_MS } from '@/styles/tokens';
import { useStyles } from './call-overlay.styles';

interface CallOverlayProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture, which never reach the screen underneath. */
  onBack?: () => void;
}

/** Covers the app, in the dark theme. */
export function CallOverlay({ label, onBack, children }: CallOverlayProps): ReactElement {
  const styles = useStyles();

  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => backSubscription.remove();
  }, []);

  return (
    <TopLayer>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onBack}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={styles.overlay}
      >
        <StatusBar style="light" />
        <ThemeOverrideContext value="dark">{children}</ThemeOverrideContext>
      </Animated.View>
    </TopLayer>
  );
}

import { type ReactElement, useEffect } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { TRANSITION_DURATION_MS } from '@/styles/tokens';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';
import { hideToast, useToastStore } from './toast.store';
import { useStyles } from './toast-host.styles';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar, a composer or a screen footer.
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { toast } = useToastStore();
  const isLocked = useAppLockStore((lock) => lock.isLocked);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  useEffect(() => {
    if (!toast) return;
    const hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(hideTimer);
  }, [toast]);

  if (!toast || isLocked) return null;
  const { message, isError, action } = toast;

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="onFill" />
      <AppText variant="bodySmall" weight="medium" color="onFill" isFlexible style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="bodySmall" weight="bold" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

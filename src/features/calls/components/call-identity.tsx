import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Column } from '@/components/layout/stack';
import type { CallTarget } from '@/domains/calls/current-call.store';
import { useStyles } from './call-identity.styles';

const MAX_AVATAR_SIZE = 128;
const AVATAR_TO_WINDOW_RATIO = 0.15;
const PULSE_SCALE = 1.1;
const PULSE_DURATION_MS = 900;

interface CallIdentityProps extends PropsWithChildren {
  target: CallTarget;
  isRinging: boolean;
}

function getSquare(size: number): { width: number; height: number } {
  return { width: size, height: size };
}

/** The avatar and name in the middle of a call screen, with `children` below them. */
export function CallIdentity({ target, isRinging, children }: CallIdentityProps): ReactElement {
  const styles = useStyles();
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.round(useWindowDimensions().height * AVATAR_TO_WINDOW_RATIO));

  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      isRinging ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true) : withTiming(1),
    );
  }, [isRinging, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Column isFlexible align="center" gap="sm" style={styles.identity}>
      <View style={[styles.centered, styles.portrait, getSquare(avatarSize * 1.56)]}>
        <Animated.View style={[styles.centered, styles.outerRing, pulseStyle]}>
          <View style={[styles.innerRing, getSquare(avatarSize * 1.25)]} />
        </Animated.View>
        {target.memberId ? (
          <Avatar id={target.memberId} name={target.title} size={avatarSize} />
        ) : (
          <View style={[styles.centered, styles.groupAvatar, getSquare(avatarSize)]}>
            <Icon name="people" size={avatarSize / 2} color="teal" />
          </View>
        )}
      </View>
      <AppText variant="screenTitle" role="heading" numberOfLines={2} isCentered>
        {target.title}
      </AppText>
      {children}
    </Column>
  );
}

import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/display/app-text';
import { Avatar, getAvatarTone } from '@/components/display/avatar';
import { Column } from '@/components/layout/stack';
import type { CallTarget } from '@/domains/calls/current-call.store';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { useStyles } from './call-identity.styles';

const MAX_AVATAR_SIZE = 128;
const AVATAR_TO_WINDOW_RATIO = 0.15;
const INNER_RING_SCALE = 1.25;
const OUTER_RING_SCALE = 1.56;
const PULSE_SCALE = 1.1;
const PULSE_DURATION_MS = 900;

interface CallIdentityProps extends PropsWithChildren {
  target: CallTarget;
  isRinging: boolean;
}

function getSquareSize(size: number): { width: number; height: number } {
  return { width: size, height: size };
}

/** The avatar and name in the middle of a call screen, with `children` below them. */
export function CallIdentity({ target, isRinging, children }: CallIdentityProps): ReactElement {
  const styles = useStyles();
  const avatarId = target.memberId ?? target.threadId;
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.round(useWindowDimensions().height * AVATAR_TO_WINDOW_RATIO));

  const ringStyle = [styles.ring, { backgroundColor: useTheme().colors[getAvatarTone(avatarId)] }];
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      isRinging ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true) : withTiming(1),
    );
  }, [isRinging, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Column isFlexible align="center" gap="sm" style={styles.identity}>
      <View style={[styles.centered, styles.portrait, getSquareSize(avatarSize * OUTER_RING_SCALE)]}>
        <Animated.View style={[styles.centered, styles.rings, pulseStyle]}>
          <View style={[ringStyle, getSquareSize(avatarSize * OUTER_RING_SCALE)]} />
          <View style={[ringStyle, getSquareSize(avatarSize * INNER_RING_SCALE)]} />
        </Animated.View>
        <Avatar id={avatarId} name={target.title} icon={target.memberId ? undefined : 'people'} size={avatarSize} />
      </View>
      <AppText variant="screenTitle" role="heading" numberOfLines={2} isCentered>
        {target.title}
      </AppText>
      {children}
    </Column>
  );
}

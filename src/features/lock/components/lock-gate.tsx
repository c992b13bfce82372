import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { TopLayer } from '@/components/overlays/top-layer';
import { useVisibleCalls } from '@/domains/calls/use-visible-calls.hook';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { runDeferredAction, useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { LockScreen } from '../screens/lock.screen';
import { useStyles } from './lock-gate.styles';
import { LockLogo } from './lock-logo';

/** Hides its children from sight, touch and screen readers while the app is locked. They keep their state. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { isEnabled, isLocked, backgroundedAtMs } = useAppLockStore();
  // A call's screen replaces the cover, so that a call can be answered without unlocking.
  const { isFullScreen: isCallOnScreen } = useVisibleCalls();
  // Covering the app in the background keeps its content out of the first frame after a resume.
  const isCovered = isLocked || (isEnabled && backgroundedAtMs !== null);

  // After a locked launch no screen is mounted, so the link or notification that launched the app waits too.
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (!isLocked) runDeferredAction();
  }, [isLocked]);

  useEffect(() => {
    if (!isEnabled) return;
    const { appSwitcherProtection } = getAdapters();
    void appSwitcherProtection.enableProtection();
    return () => void appSwitcherProtection.disableProtection();
  }, [isEnabled]);

  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hiddenContent]}>
        {hasBeenUnlocked && children}
      </View>
      {isCovered && !isCallOnScreen && (
        <TopLayer>
          <View style={[styles.cover, !isLocked && styles.centered]}>{isLocked ? <LockScreen /> : <LockLogo />}</View>
        </TopLayer>
      )}
    </>
  );
}

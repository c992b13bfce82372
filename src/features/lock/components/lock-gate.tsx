import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useVisibleCalls } from '@/domains/calls/use-visible-calls.hook';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { runDeferredAction, useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { resetFailedPrompts } from '../failed-prompts.store';
import { LockCover } from './lock-cover';
import { useStyles } from './lock-gate.styles';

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
    if (isLocked) return;
    resetFailedPrompts();
    runDeferredAction();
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
      {isCovered && !isCallOnScreen && <LockCover isLocked={isLocked} />}
    </>
  );
}

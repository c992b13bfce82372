import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { BiometricOutcome } from '@/infrastructure/adapters/biometric-authenticator';
import { unlockApp } from '@/infrastructure/lock/app-lock.store';
import { useIsInForeground } from '@/infrastructure/use-is-app-active.hook';
import { recordPromptOutcome, useHasRemainingAttempts } from '../failed-prompts.store';

interface BiometricUnlock {
  lastOutcome: BiometricOutcome | undefined;
  /** False after three failed prompts or a lockout, and without a usable sensor. */
  canPrompt: boolean;
  showPrompt: () => void;
}

/** Prompts once by itself, as soon as the app is in the foreground. */
export function useBiometricUnlock(): BiometricUnlock {
  const { t } = useTranslation();
  const isInForeground = useIsInForeground();
  const [lastOutcome, setLastOutcome] = useState<BiometricOutcome>();
  const canPrompt = useHasRemainingAttempts() && lastOutcome !== 'unavailable';
  const isPromptOpenRef = useRef(false);

  function handleOutcome(outcome: BiometricOutcome): void {
    isPromptOpenRef.current = false;
    if (outcome === 'success') return unlockApp();
    recordPromptOutcome(outcome);
    setLastOutcome(outcome);
  }

  function showPrompt(): void {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    const prompt = { message: t('lock.prompt'), cancelLabel: t('lock.usePassword') };
    void getAdapters().biometricAuthenticator.authenticateUser(prompt).then(handleOutcome);
  }

  const showFirstPrompt = useEffectEvent(() => {
    if (canPrompt && lastOutcome === undefined) showPrompt();
  });

  useEffect(() => {
    if (isInForeground) showFirstPrompt();
  }, [isInForeground]);

  return { lastOutcome, canPrompt, showPrompt };
}

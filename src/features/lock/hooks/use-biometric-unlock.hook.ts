import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { BiometricOutcome } from '@/infrastructure/adapters/biometric-authenticator';
import { unlockApp } from '@/infrastructure/lock/app-lock.store';
import { useIsInForeground } from '@/infrastructure/use-is-app-active.hook';

const MAX_FAILURE_COUNT = 3;

interface BiometricUnlock {
  lastOutcome: BiometricOutcome | undefined;
  /** False after three failed prompts or a lockout. */
  canPrompt: boolean;
  showPrompt: () => void;
}

/** Prompts once by itself, as soon as the app is in the foreground. */
export function useBiometricUnlock(): BiometricUnlock {
  const { t } = useTranslation();
  const isInForeground = useIsInForeground();
  const [outcomes, setOutcomes] = useState<BiometricOutcome[]>([]);
  const isPromptOpenRef = useRef(false);

  function handleOutcome(outcome: BiometricOutcome): void {
    isPromptOpenRef.current = false;
    if (outcome === 'success') unlockApp();
    else setOutcomes((previousOutcomes) => [...previousOutcomes, outcome]);
  }

  function showPrompt(): void {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    const prompt = { message: t('lock.prompt'), cancelLabel: t('lock.usePassword') };
    void getAdapters().biometricAuthenticator.authenticateUser(prompt).then(handleOutcome);
  }

  const showFirstPrompt = useEffectEvent(() => {
    if (outcomes.length === 0) showPrompt();
  });

  useEffect(() => {
    if (isInForeground) showFirstPrompt();
  }, [isInForeground]);

  const failureCount = outcomes.filter((outcome) => outcome === 'failure').length;
  const canPrompt = failureCount < MAX_FAILURE_COUNT && !outcomes.includes('unavailable');
  return { lastOutcome: outcomes.at(-1), canPrompt, showPrompt };
}

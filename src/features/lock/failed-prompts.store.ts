import { z } from 'zod';
import { create } from 'zustand';
import type { BiometricOutcome } from '@/infrastructure/adapters/biometric-authenticator';
import { readStoredValue, writeStoredValue } from '@/infrastructure/storage/device-storage';

const STORAGE_KEY = 'failed-biometric-prompt-count';
const MAX_FAILURE_COUNT = 3;

/** Counts the failed prompts since the last unlock. It is persisted, so that a relaunch grants no further attempts. */
const useFailedPromptsStore = create(() => ({ failureCount: 0 }));

function saveFailureCount(failureCount: number): void {
  if (failureCount === useFailedPromptsStore.getState().failureCount) return;
  useFailedPromptsStore.setState({ failureCount });
  void writeStoredValue(STORAGE_KEY, failureCount);
}

export async function loadFailedPrompts(): Promise<void> {
  useFailedPromptsStore.setState({ failureCount: (await readStoredValue(STORAGE_KEY, z.number())) ?? 0 });
}

export function recordPromptOutcome(outcome: BiometricOutcome): void {
  if (outcome === 'failure') saveFailureCount(useFailedPromptsStore.getState().failureCount + 1);
  // Android reports no single failure, only the lockout that follows several.
  if (outcome === 'lockout') saveFailureCount(MAX_FAILURE_COUNT);
}

export function resetFailedPrompts(): void {
  saveFailureCount(0);
}

export function useHasRemainingAttempts(): boolean {
  return useFailedPromptsStore(({ failureCount }) => failureCount < MAX_FAILURE_COUNT);
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorText } from '@/infrastructure/api/request-error';
import { playFailureHaptic, playSuccessHaptic } from '@/infrastructure/haptics';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  if (toast.isError) playFailureHaptic();
  else playSuccessHaptic();
  if (!useAppLockStore.getState().isLocked) AccessibilityInfo.announceForAccessibility(toast.message);
  useToastStore.setState({ toast });
}

/** Takes anything thrown by an API call. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorText(error), isError: true });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

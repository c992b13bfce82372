import { notifications } from '@mantine/notifications';
import { getErrorText } from '../api/api-error.ts';

const TOAST_PROPS = { withBorder: true, withCloseButton: false };

export function showSuccessToast(message: string): void {
  notifications.show({ ...TOAST_PROPS, message, color: 'success', role: 'status' });
}

export function showFailureToast(message: string): void {
  notifications.show({ ...TOAST_PROPS, message, color: 'danger' });
}

export function showErrorToast(error: unknown): void {
  showFailureToast(getErrorText(error));
}

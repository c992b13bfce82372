import { notifications } from '@mantine/notifications';
import { createElement } from 'react';
import { IoAlert, IoCheckmark } from 'react-icons/io5';
import { getErrorText } from '../api/api-error.ts';

const TOAST_PROPS = { withBorder: true, withCloseButton: false };
const SUCCESS_ICON = createElement(IoCheckmark, { size: 18 });
const FAILURE_ICON = createElement(IoAlert, { size: 18 });

export function showSuccessToast(message: string): void {
  notifications.show({ ...TOAST_PROPS, message, color: 'success', icon: SUCCESS_ICON, role: 'status' });
}

export function showFailureToast(message: string): void {
  notifications.show({ ...TOAST_PROPS, message, color: 'danger', icon: FAILURE_ICON });
}

export function showErrorToast(error: unknown): void {
  showFailureToast(getErrorText(error));
}

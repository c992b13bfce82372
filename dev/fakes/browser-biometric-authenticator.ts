import type { BiometricAuthenticator, BiometricOutcome } from '@/infrastructure/adapters/biometric-authenticator';

const BUTTON_LABELS: Record<BiometricOutcome, string> = {
  success: 'Matching finger',
  failure: 'Wrong finger',
  cancelled: 'Cancel prompt',
  lockout: 'Lockout',
  unavailable: 'Sensor unavailable',
};

function showSimulatedPrompt(message: string): Promise<BiometricOutcome> {
  const buttons = Object.entries(BUTTON_LABELS).map(
    ([outcome, label]) => `<button value="${outcome}" style="padding: 12px 32px; font: inherit">${label}</button>`,
  );
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'border: 0; border-radius: 16px; padding: 24px; font: 15px system-ui; text-align: center';
  dialog.innerHTML = `<p>Simulated fingerprint sensor</p>
    <form method="dialog" style="display: grid; gap: 8px">${buttons.join('')}</form>`;
  dialog.prepend(message);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue || 'cancelled') as BiometricOutcome);
    });
  });
}

/** A dialog in which the developer, or a browser test, chooses the outcome of each prompt. */
export const browserBiometricAuthenticator: BiometricAuthenticator = {
  getEnrolledType: () => Promise.resolve('fingerprint'),
  authenticateUser: ({ message }) => showSimulatedPrompt(message),
};

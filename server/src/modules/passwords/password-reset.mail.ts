import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MailContent } from '../mail/mail-content.ts';

export const PASSWORD_RESET_MAILS: Record<Language, (url: string, lifetimeMinutes: number) => MailContent> = {
  en: (url, lifetimeMinutes) => ({
    subject: 'Reset your Kontor password',
    heading: 'Choose a new password',
    paragraphs: [
      `This link works once, for ${lifetimeMinutes} minutes. A new password signs you out on your other devices.`,
    ],
    button: { label: 'Reset password', url },
    footnote: 'If you didn’t ask for this, ignore this email. Your password stays the same.',
  }),
  es: (url, lifetimeMinutes) => ({
    subject: 'Restablece tu contraseña de Kontor',
    heading: 'Elige una contraseña nueva',
    paragraphs: [
      `Este enlace sirve una vez, durante ${lifetimeMinutes} minutos. Al cambiarla se cierra tu sesión en los demás dispositivos.`,
    ],
    button: { label: 'Restablecer contraseña', url },
    footnote: 'Si no lo has pedido tú, ignora este correo. Tu contraseña no cambia.',
  }),
};

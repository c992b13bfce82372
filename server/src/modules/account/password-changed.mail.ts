import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MailContent } from '../mail/mail-content.ts';

export const PASSWORD_CHANGED_MAILS: Record<Language, (resetUrl: string) => MailContent> = {
  en: (url) => ({
    subject: 'Your Kontor password was changed',
    heading: 'Your password was changed',
    paragraphs: [
      'It was changed in the app, and your other devices were signed out.',
      'If this wasn’t you, reset it now.',
    ],
    button: { label: 'Reset my password', url },
    footnote: 'If this was you, there’s nothing more to do.',
  }),
  es: (url) => ({
    subject: 'Tu contraseña de Kontor ha cambiado',
    heading: 'Tu contraseña ha cambiado',
    paragraphs: [
      'Se cambió desde la app y se cerró la sesión en tus otros dispositivos.',
      'Si no has sido tú, restablécela ahora.',
    ],
    button: { label: 'Restablecer mi contraseña', url },
    footnote: 'Si has sido tú, no tienes que hacer nada más.',
  }),
};

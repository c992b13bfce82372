import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MailContent } from '../mail/mail-content.ts';

export const SIGN_UP_MAILS: Record<Language, (url: string, lifetimeHours: number) => MailContent> = {
  en: (url, lifetimeHours) => ({
    subject: 'Confirm your email for Kontor',
    heading: 'Welcome to Kontor',
    paragraphs: [`Confirm your email to set up your company. This link works once, for ${lifetimeHours} hours.`],
    button: { label: 'Set up your company', url },
    footnote: 'If you didn’t sign up, ignore this email. No account has been created.',
  }),
  es: (url, lifetimeHours) => ({
    subject: 'Confirma tu correo para Kontor',
    heading: 'Te damos la bienvenida a Kontor',
    paragraphs: [
      `Confirma tu correo para crear tu empresa. Este enlace sirve una vez, durante ${lifetimeHours} horas.`,
    ],
    button: { label: 'Crear tu empresa', url },
    footnote: 'Si no te has registrado, ignora este correo. No se ha creado ninguna cuenta.',
  }),
};

export const EXISTING_ACCOUNT_MAILS: Record<Language, (url: string) => MailContent> = {
  en: (url) => ({
    subject: 'You already have a Kontor account',
    heading: 'You already have an account',
    paragraphs: ['Sign in, then choose “Create a company” in the company menu. You can reset your password there too.'],
    button: { label: 'Sign in', url },
    footnote: 'If you didn’t try to sign up, ignore this email. Nothing has changed.',
  }),
  es: (url) => ({
    subject: 'Ya tienes una cuenta de Kontor',
    heading: 'Ya tienes una cuenta',
    paragraphs: [
      'Inicia sesión y elige «Crear una empresa» en el menú de empresas. Allí también puedes restablecer tu contraseña.',
    ],
    button: { label: 'Iniciar sesión', url },
    footnote: 'Si no has intentado registrarte, ignora este correo. No ha cambiado nada.',
  }),
};

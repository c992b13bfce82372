import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  email: 'Correo de trabajo',
  emailInvalid: 'Escribe un correo, como nombre@empresa.com.',
  password: 'Contraseña',
  passwordMissing: 'Escribe tu contraseña.',
  signedInAs: 'Has iniciado sesión como {{email}}.',
  signIn: { title: 'Iniciar sesión', description: 'Gestiona tu empresa, su gente y sus canales.' },
  companyPicker: { title: 'Elige una empresa' },
};

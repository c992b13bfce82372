import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Inicia sesión en Kontor',
  subtitle: 'Tus clientes y tu equipo, en un solo lugar.',
  email: 'Correo del trabajo',
  password: 'Contraseña',
  submit: 'Iniciar sesión',
  invalidEmail: 'Escribe un correo como nombre@example.com',
  missingPassword: 'Escribe tu contraseña',
  noCompany: 'Primero crea tu empresa en el sitio web',
  companyPicker: { title: 'Elige una empresa', subtitle: 'Puedes cambiarla cuando quieras desde Más.' },
};

import type { TranslationOf } from '../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  menu: 'Menú',
  companies: 'Tus empresas',
  createCompany: 'Crear una empresa',
  preferences: 'Tema e idioma',
  theme: 'Tema',
  colorSchemes: { auto: 'Como el dispositivo', light: 'Claro', dark: 'Oscuro' },
  signOut: 'Cerrar sesión',
  openApp: {
    introduction: 'En esta web, administradores y responsables configuran la empresa.',
    title: 'Tu trabajo está en la app de Kontor',
    description: 'Abre la app en tu teléfono e inicia sesión como {{email}}.',
    action: 'Abrir la app',
  },
  notFound: {
    title: 'Esta página no está disponible',
    description: 'Puede que el enlace sea antiguo o que tu rol no la incluya.',
    action: 'Ir al inicio',
  },
  crash: { title: 'Algo ha fallado', description: 'Recarga la página para continuar.', reload: 'Recargar' },
};

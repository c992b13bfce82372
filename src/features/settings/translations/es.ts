import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Ajustes',
  preferences: 'Preferencias',
  account: 'Cuenta',
  language: 'Idioma',
  theme: 'Tema',
  system: 'Sistema',
  light: 'Claro',
  dark: 'Oscuro',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión en Kontor?',
    message: 'Los borradores y los datos guardados se eliminarán de este teléfono.',
    unsent_one: 'Hay {{count}} mensaje sin enviar. Se perderá si cierras sesión ahora.',
    unsent_other: 'Hay {{count}} mensajes sin enviar. Se perderán si cierras sesión ahora.',
    confirm: 'Cerrar sesión ahora',
  },
};

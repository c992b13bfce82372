import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Kontor está bloqueado',
  prompt: 'Desbloquear Kontor',
  notRecognized: 'No se ha reconocido. Inténtalo de nuevo.',
  passwordRequired: 'Escribe tu contraseña para continuar.',
  usePassword: 'Usar la contraseña',
  unlock: 'Desbloquear',
};

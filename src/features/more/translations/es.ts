import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Más',
  work: 'Tu trabajo',
  manage: 'Gestión',
  company: 'Empresa',
  companyHint: 'Estos ajustes se aplican a todo el equipo.',
  switchCompany: 'Cambiar de empresa',
  unsentWarning_one: '{{count}} mensaje sin enviar esperará hasta que vuelvas a {{company}}.',
  unsentWarning_other: '{{count}} mensajes sin enviar esperarán hasta que vuelvas a {{company}}.',
};

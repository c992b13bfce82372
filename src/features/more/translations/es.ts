import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Más',
  work: 'Tu trabajo',
  manage: 'Gestión',
  // The screen's title is too long for a tile.
  automations: 'Automatizar',
  company: 'Empresa',
  companyHint: 'Estos ajustes se aplican a todo el equipo.',
  website: {
    title: 'Abrir la web',
    managerPages: 'Turnos, cursos y documentos',
    adminPages: 'Miembros, canales, turnos y más',
  },
  switchCompany: 'Cambiar de empresa',
  unsentWarning_one: '{{count}} mensaje sin enviar esperará hasta que vuelvas a {{company}}.',
  unsentWarning_other: '{{count}} mensajes sin enviar esperarán hasta que vuelvas a {{company}}.',
};

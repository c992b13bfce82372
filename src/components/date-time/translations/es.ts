import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  hour: { label: 'Hora', decrease: 'Una hora antes', increase: 'Una hora después' },
  minute: { label: 'Minuto', decrease: 'Cinco minutos antes', increase: 'Cinco minutos después' },
  am: 'a. m.',
  pm: 'p. m.',
  futureTimeRequired: 'Elige una hora futura.',
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  select: 'Seleccionar',
  selectAll: 'Todas',
  clear: 'Quitar la selección',
  count_one: '{{count}} seleccionada',
  count_other: '{{count}} seleccionadas',
  limitReached: 'Es el máximo a la vez',
};

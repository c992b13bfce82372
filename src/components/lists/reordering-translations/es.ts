import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  move: 'Mover {{name}}',
  up: 'Subir',
  down: 'Bajar',
  first: 'Mover al principio',
  last: 'Mover al final',
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  completed: 'Completado',
  completedOn: 'Terminado el {{date}}',
  overdue: 'Vencido',
  dueToday: 'Vence hoy',
  dueTomorrow: 'Vence mañana',
  dueOn: 'Vence el {{day}}',
  lessonProgress_one: '{{completedCount}} de {{count}} lección',
  lessonProgress_other: '{{completedCount}} de {{count}} lecciones',
  percentage: '{{value}} %',
  home: {
    title: 'Tus cursos',
    empty: 'No tienes cursos pendientes',
    emptyDetail: 'La formación que te asignen aparecerá aquí.',
  },
};

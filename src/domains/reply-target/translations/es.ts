import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  replyIn: 'Responde en {{duration}}',
  overdueBy: '{{duration}} de retraso',
  overdue: 'Con retraso',
};

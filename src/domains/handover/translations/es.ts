import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Traspasar',
  loadError: 'No se pudieron cargar tus conversaciones',
  offerFailed: 'Salida fichada. No pudimos comprobar si hay clientes esperando.',
  checkedOut: 'Has fichado la salida',
  summary_one: '{{count}} cliente necesita a alguien antes de que vuelvas.',
  summary_other: '{{count}} clientes necesitan a alguien antes de que vuelvas.',
  nobodyToTakeOver_one: 'Salida fichada. No hay nadie para atender tu conversación.',
  nobodyToTakeOver_other: 'Salida fichada. No hay nadie para atender tus {{count}} conversaciones.',
  conversations: 'Qué traspasas',
  moreItems: 'Estas son las más urgentes. El resto aparecerá cuando las traspases.',
  waiting: 'Espera desde hace {{duration}}',
  followUp: 'Seguimiento · {{day}}, {{time}}',
  colleague: 'Quién se encarga',
  colleagueHint: 'Solo aparecen quienes han fichado la entrada.',
  noColleagues: 'Ahora no está trabajando nadie con acceso a la bandeja.',
  note: 'Nota',
  notePlaceholder: '¿Qué debería saber?',
  noteHint: 'Se añade a cada conversación. Los clientes no la ven.',
  errors: {
    conversationIds: 'Elige al menos una conversación.',
    assigneeId: 'Elige quién se encarga.',
    note: 'Usa como máximo {{maxLength}} caracteres.',
  },
  skip: 'Ahora no',
  done_one: '{{count}} conversación traspasada',
  done_other: '{{count}} conversaciones traspasadas',
  empty: {
    title: 'Nada que traspasar',
    message: 'Ningún cliente te espera y ningún seguimiento vence antes de que vuelvas.',
  },
};

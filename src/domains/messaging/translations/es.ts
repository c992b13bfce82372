import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  send: 'Enviar',
  newMessages: 'Mensajes nuevos',
  jumpToLatest: 'Ir al último mensaje',
  tooLong: 'Un mensaje puede tener hasta {{maxLength, number}} caracteres. Este tiene {{length, number}}.',
  status: {
    queued: 'En cola',
    sending: 'Enviando',
    sent: 'Enviado',
    delivered: 'Entregado',
    read: 'Leído',
    failed: 'No enviado',
  },
  discard: {
    title: '¿Descartar este mensaje?',
    message: 'No se ha enviado y no se podrá recuperar.',
    confirm: 'Descartar mensaje',
  },
};

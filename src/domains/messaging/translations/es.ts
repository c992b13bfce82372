import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  send: 'Enviar',
  newMessages: 'Mensajes nuevos',
  jumpToLatest: 'Ir al último mensaje',
  showNewer: 'Ver mensajes más recientes',
  deleted: 'Mensaje eliminado',
  linkError: 'Ninguna aplicación de este teléfono puede abrirlo.',
  menu: { title: 'Acciones del mensaje', quote: 'Responder', copy: 'Copiar texto', copied: 'Copiado' },
  quote: {
    replyingTo: 'Respondiendo a {{name}}',
    remove: 'Quitar la cita',
    jumpHint: 'Va al mensaje citado',
    attachment: 'Archivo adjunto',
    automaticReply: 'Respuesta automática',
    earlierMessage: 'Un mensaje anterior',
  },
  delete: {
    title: '¿Eliminar este mensaje?',
    message: 'Todos en la conversación verán «Mensaje eliminado». No se puede deshacer.',
    confirm: 'Eliminar para todos',
  },
  conflict: {
    title: '{{name}} acaba de responder',
    colleague: 'Alguien del equipo',
    notSent_one: 'Tu mensaje aún no se ha enviado.',
    notSent_other: 'Tus mensajes aún no se han enviado.',
    ownMessage_one: 'Tu mensaje',
    ownMessage_other: 'Tus mensajes',
    sendAnyway: 'Enviar igual',
    banner: 'No enviado. {{name}} respondió antes.',
    review: 'Revisar',
  },
  failureNotice: {
    conflict: 'Alguien del equipo respondió antes a {{name}}. Tu respuesta no se envió.',
    failure: 'Tu respuesta a {{name}} no se envió.',
    unknownContact: 'un cliente',
  },
  presence: {
    viewing_one: '{{name}} también la está viendo',
    viewing_other: '{{name}} y {{secondName}} también la están viendo',
    viewingGroup: '{{name}} y {{otherCount}} más también la están viendo',
    typing_one: '{{name}} está escribiendo…',
    typing_other: '{{name}} y {{secondName}} están escribiendo…',
    typingGroup: '{{name}} y {{otherCount}} más están escribiendo…',
  },
  rating: { score: 'Valoración: {{score}} de 5', caption: 'Valoración del cliente · {{time}}' },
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

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Bandeja',
  loadError: 'No se pudo cargar tu bandeja',
  conversationLoadError: 'No se pudo cargar esta conversación',
  showAll: 'Ver todas las conversaciones',
  filters: { all: 'Todas', mine: 'Mías', unassigned: 'Sin asignar', follow_up_due: 'Seguimiento pendiente' },
  empty: {
    all: {
      title: 'Aún no hay conversaciones con clientes',
      message: 'Aquí aparecen los mensajes de tu chat web, correo y WhatsApp.',
    },
    mine: { title: 'No tienes nada asignado', message: 'Aquí aparecen las conversaciones que tomas o te asignan.' },
    unassigned: {
      title: 'Todos están atendidos',
      message: 'Las conversaciones nuevas esperan aquí hasta que alguien las toma.',
    },
    follow_up_due: {
      title: 'No hay seguimientos pendientes',
      message: 'Una conversación aparece aquí cuando toca hacer el seguimiento.',
    },
  },
  channels: { webchat: 'Chat web', email: 'Correo', whatsapp: 'WhatsApp' },
  replyPlaceholders: {
    webchat: 'Escribir por chat',
    email: 'Escribir un correo',
    whatsapp: 'Enviar WhatsApp',
  },
  shortReplyPlaceholder: 'Responder',
  ownPreview: 'Tú: {{text}}',
  unreadCount_one: '{{count}} mensaje sin leer',
  unreadCount_other: '{{count}} mensajes sin leer',
  unverifiedEmail: 'Sin verificar · {{email}}',
  offlineReplies: 'Sin conexión. Todo se enviará al reconectar.',
  queuedReply: 'Respuesta en cola',
  failedReplies: {
    banner_one: 'Tienes {{count}} respuesta sin enviar.',
    banner_other: 'Tienes {{count}} respuestas sin enviar.',
    show: 'Ver',
    title: 'Respuestas sin enviar',
    unknownContact: 'Cliente',
  },
  assign: 'Asignar',
  assignTitle: 'Asignar a',
  assignedTo: 'Asignada a {{name}}',
  unassigned: 'Sin asignar',
  status: {
    title: 'Estado',
    current: 'Estado: {{status}}',
    open: 'Abierta',
    openHint: 'Permanece en la bandeja',
    snoozed: 'Pospuesta',
    snoozedHint: 'Sale de la bandeja hasta la hora que elijas',
    closed: 'Cerrada',
    closedHint: 'Se reabre si el cliente vuelve a escribir',
  },
};

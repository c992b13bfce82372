import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Notificaciones',
  loadError: 'No se pudieron cargar tus notificaciones',
  markAllRead: 'Marcar todo como leído',
  systemActor: 'Kontor',
  empty: {
    title: 'Aún no hay notificaciones',
    message: 'Aquí verás tus mensajes, menciones y recordatorios.',
    action: 'Elegir tus avisos',
  },
  permission: {
    request: 'Recibe un aviso en este teléfono cuando algo te necesite.',
    allow: 'Activar',
    refused: 'Avisos bloqueados: puedes perderte mensajes.',
  },
  settings: {
    open: 'Ajustes de notificaciones',
    heading: 'Avisarme de',
    hint: 'Lo que desactives seguirá apareciendo en la campana de Inicio, sin aviso.',
    loadError: 'No se pudieron cargar tus ajustes',
    summary: '{{enabledCount}} de {{totalCount}}',
  },
  categories: {
    inbox: { title: 'Bandeja', description: 'Clientes y seguimientos' },
    chat: { title: 'Chat', description: 'Mensajes del equipo' },
    calls: { title: 'Llamadas', description: 'Entrantes y perdidas' },
    attendance: { title: 'Asistencia', description: 'Turnos y fichajes' },
    learning: { title: 'Formación', description: 'Cursos nuevos y plazos' },
    helpdesk: { title: 'Soporte', description: 'Cambios en solicitudes' },
    calendar: { title: 'Calendario', description: 'Eventos y recordatorios' },
  },
  types: {
    customer_message: 'Mensaje nuevo',
    conversation_assigned: '{{actor}} te asignó esta conversación',
    automation_conversation: 'De una automatización',
    automation_contact: 'De una automatización',
    automation_ticket: 'De una automatización',
    automation_reminder: 'Recordatorio programado',
    automation_disabled: 'Esta automatización falló cinco veces seguidas y se desactivó',
    follow_up_due: 'Toca hacer el seguimiento',
    delivery_failed: 'No se entregó una respuesta',
    channel_broken: 'Este canal ha dejado de funcionar. Revísalo en la web.',
    conversation_mention: '{{actor}} te mencionó en una nota',
    contact_mention: '{{actor}} te mencionó en una nota',
  },
};

import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { NotificationType } from '../notifications/notification-types.ts';

type Summary = Record<Language, string>;

const ASSIGNED: Summary = { en: 'Assigned to you', es: 'Asignada a ti' };
const MENTIONED: Summary = { en: 'You were mentioned', es: 'Te han mencionado' };
const AUTOMATED: Summary = { en: 'From an automation', es: 'De una automatización' };
const DEFAULT_SUMMARY: Summary = { en: 'New activity', es: 'Hay novedades' };

const SUMMARIES: Partial<Record<NotificationType, Summary>> = {
  customer_message: { en: 'New message', es: 'Mensaje nuevo' },
  conversation_assigned: ASSIGNED,
  conversation_mention: MENTIONED,
  contact_mention: MENTIONED,
  follow_up_due: { en: 'Time to follow up', es: 'Toca hacer el seguimiento' },
  delivery_failed: { en: 'A reply wasn’t delivered', es: 'No se entregó una respuesta' },
  channel_broken: { en: 'This channel stopped working', es: 'Este canal ha dejado de funcionar' },
  linked_ticket_resolved: { en: 'Their request is resolved', es: 'Su solicitud está resuelta' },
  automation_conversation: AUTOMATED,
  automation_contact: AUTOMATED,
  automation_ticket: AUTOMATED,
  automation_disabled: { en: 'Turned off after repeated failures', es: 'Desactivada tras varios fallos' },
  ticket_created: { en: 'New request', es: 'Solicitud nueva' },
  ticket_assigned: ASSIGNED,
  ticket_mention: MENTIONED,
  ticket_comment: { en: 'New comment', es: 'Comentario nuevo' },
  ticket_note: { en: 'New internal note', es: 'Nota interna nueva' },
  ticket_waiting: { en: 'Waiting for your answer', es: 'Esperando tu respuesta' },
  ticket_resolved: { en: 'Resolved', es: 'Resuelta' },
  ticket_reopened: { en: 'Reopened', es: 'Reabierta' },
  ticket_closed: { en: 'Closed', es: 'Cerrada' },
  ticket_deadline_near: { en: 'The deadline is close', es: 'El plazo está a punto de vencer' },
  ticket_deadline_missed: { en: 'The deadline was missed', es: 'El plazo ha vencido' },
};

export function getDigestSummary(type: NotificationType, language: Language): string {
  return (SUMMARIES[type] ?? DEFAULT_SUMMARY)[language];
}

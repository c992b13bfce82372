import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TemplateDefinition } from '../automations/definitions/template.ts';

export const conversationTemplates: TemplateDefinition[] = [
  {
    key: 'after_hours_reply',
    icon: 'moon',
    tone: 'violet',
    isPreinstalled: true,
    name: { en: 'After-hours reply', es: 'Respuesta fuera de horario' },
    trigger: { type: 'conversation.message_received' },
    conditions: [{ type: 'company.business_hours', operator: 'is', value: 'false' }],
    actions: [
      {
        type: 'conversation.send_reply',
        textParams: {
          body: {
            en: 'Thanks for your message, {{contact.firstName}}. We’re closed right now and will reply as soon as we’re back.',
            es: 'Gracias por tu mensaje, {{contact.firstName}}. Ahora estamos cerrados; te responderemos en cuanto volvamos.',
          },
        },
      },
    ],
  },
  {
    key: 'distribute_new_conversations',
    icon: 'shuffle',
    tone: 'primary',
    isPreinstalled: true,
    name: { en: 'Share out new conversations', es: 'Repartir conversaciones nuevas' },
    trigger: { type: 'conversation.created' },
    actions: [{ type: 'conversation.assign_in_team', params: { teamId: 'any', strategy: 'least_open' } }],
  },
  {
    key: 'follow_up_inactive_leads',
    icon: 'alarm',
    tone: 'warning',
    isPreinstalled: true,
    name: { en: 'Chase quiet leads', es: 'Retomar prospectos' },
    trigger: { type: 'conversation.no_customer_reply', params: { minutes: 2 * minutesInDay } },
    conditions: [{ type: 'contact.stage', operator: 'is', value: ['lead'] }],
    actions: [
      { type: 'conversation.set_follow_up', params: { minutes: 0 } },
      { type: 'conversation.notify', params: { recipients: ['assignee'] } },
    ],
  },
  {
    key: 'greet_webchat_visitors',
    icon: 'hand-right',
    tone: 'teal',
    name: { en: 'Greet web chat visitors', es: 'Saludar en el chat web' },
    trigger: { type: 'conversation.created' },
    conditions: [
      { type: 'conversation.channel', operator: 'is', value: ['webchat'] },
      { type: 'company.business_hours', operator: 'is', value: 'true' },
    ],
    actions: [
      {
        type: 'conversation.send_reply',
        textParams: {
          body: {
            en: 'Hi {{contact.firstName}}, welcome to {{company.name}}. One of us will be with you in a moment.',
            es: 'Hola, {{contact.firstName}}. Gracias por escribir a {{company.name}}. Enseguida te atendemos.',
          },
        },
      },
    ],
  },
  {
    key: 'assign_to_owner',
    icon: 'person-circle',
    tone: 'primary',
    name: { en: 'Send customers to their owner', es: 'Pasar cada cliente a su responsable' },
    trigger: { type: 'conversation.message_received' },
    conditions: [
      { type: 'conversation.assignee', operator: 'is_not_set' },
      { type: 'contact.owner', operator: 'is_set' },
    ],
    actions: [{ type: 'conversation.assign_to_owner' }],
  },
  {
    key: 'report_slow_replies',
    icon: 'timer',
    tone: 'danger',
    name: { en: 'Flag slow replies', es: 'Avisar de respuestas lentas' },
    trigger: { type: 'conversation.no_agent_reply', params: { minutes: 30 } },
    conditions: [{ type: 'company.business_hours', operator: 'is', value: 'true' }],
    actions: [{ type: 'conversation.notify', params: { recipients: ['assignee', 'managers'] } }],
  },
  {
    key: 'tag_by_keyword',
    icon: 'pricetag',
    tone: 'teal',
    name: { en: 'Tag price enquiries', es: 'Etiquetar consultas de precio' },
    trigger: { type: 'conversation.message_received' },
    conditions: [
      { type: 'conversation.message_text', operator: 'contains', value: 'quote, price, presupuesto, precio' },
    ],
    actions: [{ type: 'conversation.add_tag' }],
  },
  {
    key: 'close_inactive_conversations',
    icon: 'checkmark-done',
    tone: 'success',
    name: { en: 'Close finished conversations', es: 'Cerrar conversaciones terminadas' },
    trigger: { type: 'conversation.no_customer_reply', params: { minutes: 7 * minutesInDay } },
    actions: [{ type: 'conversation.set_status', params: { status: 'closed' } }],
  },
  {
    key: 'reopen_low_ratings',
    icon: 'star-half',
    tone: 'warning',
    name: { en: 'Win back unhappy customers', es: 'Recuperar clientes descontentos' },
    trigger: { type: 'conversation.rated' },
    conditions: [{ type: 'conversation.rating', operator: 'at_most', value: 2 }],
    actions: [
      { type: 'conversation.set_status', params: { status: 'open' } },
      { type: 'conversation.notify', params: { recipients: ['managers'] } },
    ],
  },
  {
    key: 'report_overdue_follow_ups',
    icon: 'notifications',
    tone: 'violet',
    name: { en: 'Catch missed follow-ups', es: 'Detectar seguimientos olvidados' },
    trigger: { type: 'conversation.follow_up_overdue', params: { minutes: 4 * minutesInHour } },
    actions: [{ type: 'conversation.notify', params: { recipients: ['assignee', 'managers'] } }],
  },
  {
    key: 'follow_up_failed_deliveries',
    icon: 'alert-circle',
    tone: 'danger',
    name: { en: 'Follow up undelivered replies', es: 'Seguir respuestas no entregadas' },
    trigger: { type: 'conversation.delivery_failed' },
    actions: [
      { type: 'conversation.set_status', params: { status: 'open' } },
      { type: 'conversation.set_follow_up', params: { minutes: 0 } },
    ],
  },
];

import type { LocalizedText } from '../automations/automations.schemas.ts';
import type { TemplateDefinition } from '../automations/definitions/template.ts';

function buildNotifyActions(recipient: 'member' | 'managers', message: LocalizedText): TemplateDefinition['actions'] {
  return [{ type: 'member.notify', params: { recipients: [recipient] }, textParams: { message } }];
}

export const attendanceTemplates: TemplateDefinition[] = [
  {
    key: 'report_lateness',
    icon: 'alarm',
    tone: 'warning',
    name: { en: 'Tell managers who is late', es: 'Avisar de los retrasos' },
    trigger: { type: 'member.late' },
    actions: buildNotifyActions('managers', {
      en: '{{member.firstName}} is late for their shift.',
      es: '{{member.firstName}} llega tarde a su turno.',
    }),
  },
  {
    key: 'check_in_reminder',
    icon: 'log-in',
    tone: 'success',
    name: { en: 'Start-of-shift reminder', es: 'Recordatorio al entrar' },
    trigger: { type: 'member.checked_in' },
    conditions: [{ type: 'member.role', operator: 'is', value: ['agent'] }],
    actions: buildNotifyActions('member', {
      en: 'Hi {{member.firstName}}, please start with the unassigned conversations.',
      es: 'Hola, {{member.firstName}}. Empieza por las conversaciones sin asignar.',
    }),
  },
  {
    key: 'check_out_reminder',
    icon: 'log-out',
    tone: 'teal',
    name: { en: 'Closing-up checklist', es: 'Recordatorio al salir' },
    trigger: { type: 'member.checked_out' },
    actions: buildNotifyActions('member', {
      en: 'Last one out? Lights off, back door locked, alarm on.',
      es: '¿Cierras tú? Apaga las luces, cierra la puerta trasera y conecta la alarma.',
    }),
  },
  {
    key: 'missing_check_out_ticket',
    icon: 'moon',
    tone: 'warning',
    name: { en: 'Track missing check-outs', es: 'Seguir las salidas sin fichar' },
    trigger: { type: 'member.check_out_missed' },
    actions: [
      {
        type: 'ticket.create',
        params: { priority: 'normal' },
        textParams: { title: { en: 'Review a missing check-out', es: 'Revisar una salida sin fichar' } },
      },
    ],
  },
];

import type { TemplateDefinition } from '../automations/definitions/template.ts';

export const learningTemplates: TemplateDefinition[] = [
  {
    key: 'onboard_new_members',
    icon: 'school',
    tone: 'success',
    name: { en: 'Onboard new colleagues', es: 'Formar a quien se incorpora' },
    trigger: { type: 'member.joined' },
    actions: [
      { type: 'member.assign_course', params: { dueInDays: '14' } },
      {
        type: 'member.notify',
        params: { recipients: ['managers'] },
        textParams: {
          message: {
            en: '{{member.firstName}} has joined. Say hello.',
            es: '{{member.firstName}} se ha incorporado. Dale la bienvenida.',
          },
        },
      },
    ],
  },
];

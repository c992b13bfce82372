import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  title: 'Resumen',
  description: '{{name}} de un vistazo.',
  brokenChannels_one: 'Un canal no funciona, así que puedes estar perdiendo mensajes.',
  brokenChannels_other: '{{count}} canales no funcionan, así que puedes estar perdiendo mensajes.',
  repairChannels: 'Ver qué pasa',
  metrics: {
    activeMemberCount_one: 'Miembro activo',
    activeMemberCount_other: 'Miembros activos',
    pendingInvitationCount_one: 'Invitación',
    pendingInvitationCount_other: 'Invitaciones',
    teamCount_one: 'Equipo',
    teamCount_other: 'Equipos',
    channelCount_one: 'Canal',
    channelCount_other: 'Canales',
  },
  checklist: 'Primeros pasos',
  checklistDone: 'Todo listo',
  progress: '{{doneCount}} de {{stepCount}} pasos completados',
  done: 'Hecho',
  steps: {
    channel: {
      title: 'Conecta un canal',
      description: 'Deja que tus clientes te escriban por chat web, correo o WhatsApp.',
      action: 'Añadir un canal',
    },
    members: {
      title: 'Invita a tus compañeros',
      description: 'Cada uno recibe un correo con un enlace para unirse en la app.',
      action: 'Invitar a personas',
    },
    teams: {
      title: 'Crea un equipo',
      description: 'Los equipos deciden a quién llegan conversaciones, cursos y documentos.',
      action: 'Añadir un equipo',
    },
    conversation: {
      title: 'Recibe tu primer mensaje',
      description: 'Pruébalo: escribe a uno de tus canales como lo haría un cliente.',
      action: 'Ver canales',
    },
    reply: {
      title: 'Responde a un cliente',
      description: 'Inicia sesión en la app de Kontor con el mismo correo y abre la Bandeja.',
      action: 'En la app',
    },
  },
};

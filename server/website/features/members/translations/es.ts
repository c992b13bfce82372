import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  title: 'Miembros',
  description: 'Invita a tu equipo y elige qué puede hacer cada persona.',
  search: 'Buscar miembros',
  name: 'Nombre',
  role: 'Rol',
  teams: 'Equipos',
  status: 'Estado',
  active: 'Activo',
  disabled: 'Desactivado',
  invited_one: 'Invitado · queda {{count}} día',
  invited_other: 'Invitado · quedan {{count}} días',
  expired: 'Invitación caducada',
  invite: {
    title: 'Invitar a personas',
    emails: 'Direcciones de correo',
    emailsHint: 'Escríbelas o pégalas, separadas por comas o líneas. Cada persona recibe un enlace válido 7 días.',
    entryInvalid: 'Revisa «{{entry}}». Cada entrada necesita un correo como nombre@empresa.com.',
    countInvalid: 'Escribe entre 1 y 100 direcciones.',
    submit_one: 'Invitar',
    submit_other: 'Invitar a {{count}}',
    success_one: 'Invitación enviada',
    success_other: '{{count}} invitaciones enviadas',
    skipped: 'Sin enviar',
    alreadyMember: '{{email}} ya es miembro.',
    alreadyInvited: '{{email}} ya tiene una invitación. Puedes reenviarla desde la lista.',
  },
  resend: { action: 'Reenviar la invitación', success: 'Hemos enviado un enlace nuevo a {{email}}' },
  revoke: {
    action: 'Revocar',
    title: '¿Revocar esta invitación?',
    description: 'El enlace enviado a {{email}} dejará de funcionar.',
  },
  edit: 'Editar miembro',
  roleDescriptions: {
    member: 'Chat, asistencia, cursos y solicitudes.',
    agent: 'Además, responde a clientes en la bandeja.',
    manager: 'Además, lleva el soporte, los turnos y las automatizaciones.',
    admin: 'Además, gestiona las personas, los canales y la empresa.',
  },
  disable: {
    action: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    description:
      'Se cerrará su sesión en todos los dispositivos. Sus mensajes y registros se conservan, y puedes reactivar su cuenta.',
  },
  enable: { action: 'Activar', success: '{{name}} ya puede iniciar sesión' },
  deletion: {
    action: 'Solicitar eliminar sus datos',
    title: '¿Ha pedido {{name}} que se eliminen sus datos?',
    description:
      'No puede iniciar sesión, así que registras la solicitud en su nombre. No se elimina nada hasta que un administrador la complete.',
    confirm: 'Registrar solicitud',
    success: 'La solicitud está pendiente en Eliminación de datos',
  },
};

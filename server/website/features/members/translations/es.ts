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
};

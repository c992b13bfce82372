import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  title: 'Eliminación de datos',
  description: 'Miembros que han pedido que se eliminen sus datos personales.',
  pending: 'Pendiente',
  since: 'desde el {{date}}',
  review: 'Revisar y eliminar',
  completed: 'Completadas',
  member: 'Miembro',
  deletedMember: 'Miembro eliminado',
  requested: 'Solicitud',
  deleted: 'Eliminación',
  empty: {
    title: 'No hay solicitudes pendientes',
    description: 'Los miembros lo piden desde los ajustes de la app. Recibirás un correo cuando alguien lo haga.',
  },
  dialog: {
    title: '¿Eliminar los datos de {{name}}?',
    deleted: {
      title: 'Qué se elimina',
      description:
        'Su perfil, dispositivos, mensajes de chat, solicitudes personales, horas, eventos, progreso en cursos e historial del asistente. También su cuenta, salvo que pertenezca a otra empresa.',
    },
    kept: {
      title: 'Qué se conserva',
      description:
        'Sus respuestas a clientes, notas y documentos compartidos, sin su nombre como autor. Su trabajo abierto queda sin asignar.',
    },
    warning: 'No se puede deshacer. Exporta antes las horas que debas conservar para las nóminas.',
    confirm: 'Eliminar los datos',
    success: 'Los datos se han eliminado',
  },
};

import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  title: 'Equipos',
  description: 'Agrupa a las personas para repartir conversaciones, cursos y documentos.',
  search: 'Buscar equipos',
  create: 'Nuevo equipo',
  edit: 'Editar equipo',
  name: 'Nombre',
  members: 'Miembros',
  addMember: 'Añadir a alguien',
  memberCount_one: '{{count}} miembro',
  memberCount_other: '{{count}} miembros',
  empty: { title: 'Aún no hay equipos', description: 'Empieza por cómo trabajáis ya: Ventas, Taller o Reparto.' },
  delete: {
    title: '¿Eliminar {{name}}?',
    description:
      'Sus miembros siguen en la empresa, pero pierden los documentos compartidos con este equipo. Las automatizaciones que lo usan necesitarán otro.',
  },
};

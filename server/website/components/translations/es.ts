import type { TranslationOf } from '../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  save: 'Guardar',
  saved: 'Cambios guardados',
  cancel: 'Cancelar',
  close: 'Cerrar',
  edit: 'Editar',
  delete: 'Eliminar',
  retry: 'Reintentar',
  actions: 'Acciones',
  actionsFor: 'Acciones para {{name}}',
  clearSearch: 'Borrar la búsqueda',
  showMore: 'Mostrar más',
  required: 'Completa este campo.',
  nameInvalid: 'Escribe un nombre de hasta 120 caracteres.',
  emailInvalid: 'Escribe un correo, como nombre@empresa.com.',
  company: {
    name: 'Nombre de la empresa',
    country: 'País',
    countryHint: 'Para los teléfonos escritos sin prefijo internacional.',
    timeZone: 'Zona horaria',
    timeZoneHint: 'Para el horario, la asistencia y los informes.',
  },
  loading: 'Cargando',
  language: 'Idioma',
  loadFailed: 'No se pudo cargar esta página',
  refreshFailed: 'No se pudo actualizar. Puede que esto no esté al día.',
  noResults: { title: 'Sin resultados', description: 'Nada coincide con «{{searchText}}». Prueba con otra palabra.' },
  discard: {
    title: '¿Descartar los cambios?',
    description: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  roles: { member: 'Miembro', agent: 'Agente', manager: 'Responsable', admin: 'Admin' },
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  deleteTitle: '¿Eliminar «{{name}}»?',
  tags: {
    title: 'Etiquetas',
    description: 'Tu equipo usa estas etiquetas para organizar contactos y conversaciones.',
    loadError: 'No se pudieron cargar tus etiquetas',
    emptyTitle: 'Aún no hay etiquetas',
    new: 'Nueva etiqueta',
    edit: 'Editar etiqueta',
    delete: 'Eliminar etiqueta',
    deleteMessage: 'Se quitará de todo lo que la tenga. No se puede deshacer.',
  },
  fields: {
    title: 'Campos de contacto',
    description:
      'Guarda en cada contacto lo que importa a tu negocio, como las condiciones de pago o una fecha de renovación.',
    loadError: 'No se pudieron cargar los campos de contacto',
    emptyTitle: 'Aún no hay campos propios',
    new: 'Nuevo campo',
    edit: 'Editar campo',
    delete: 'Eliminar campo',
    deleteMessage: 'Todos los contactos pierden su valor en este campo. No se puede deshacer.',
    types: { text: 'Texto', number: 'Número', date: 'Fecha', choice: 'Opción' },
    fixedType: 'Tipo: {{type}}. El tipo de un campo no se puede cambiar.',
    choices: 'Opciones',
    choicesHint: 'Una por línea. Los contactos conservan una opción que quites.',
    invalidChoices: 'Escribe de 1 a 50 opciones, una por línea, de hasta 60 caracteres.',
  },
};

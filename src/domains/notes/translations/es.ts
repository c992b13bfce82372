import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  tabs: {
    messages: 'Mensajes',
    messagesWithUnread: 'Mensajes · {{unreadCount}} sin leer',
    notes: 'Notas',
    notesWithCount: 'Notas · {{noteCount}}',
  },
  privacy: 'Solo tu equipo ve las notas',
  placeholder: 'Añade una nota',
  headings: { pinned: 'Fijadas en este contacto', conversation: 'Esta conversación', contact: 'Todas las notas' },
  showEarlier: 'Ver notas anteriores',
  automationAuthor: 'Automatización',
  editedTime: '{{time}} · editada',
  pinnedNote: 'Nota fijada: {{text}}',
  editing: 'Estás editando tu nota',
  editPlaceholder: 'Edita tu nota',
  actions: {
    open: 'Acciones de la nota',
    pin: 'Fijar en este contacto',
    pinDescription: 'Aparece encima de todas sus conversaciones',
    unpin: 'Dejar de fijar',
    openConversation: 'Abrir la conversación',
  },
  deletion: {
    title: '¿Eliminar esta nota?',
    message: 'Desaparecerá para todo tu equipo y no se podrá recuperar.',
    confirm: 'Eliminar la nota',
  },
  empty: {
    title: 'Aún no hay notas',
    message: 'Apunta lo que tu equipo debe saber y escribe @ para avisar a un compañero.',
  },
  offline: 'Sin conexión. Se guardarán al reconectar.',
  loadError: 'No se pudieron cargar las notas',
};

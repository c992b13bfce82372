import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  placeholder: 'Buscar en la bandeja',
  threadPlaceholder: 'Buscar mensajes',
  threadAction: 'Buscar en la conversación',
  sections: { contacts: 'Contactos', messages: 'Mensajes', notes: 'Notas' },
  sectionTitle: '{{section}} · «{{term}}»',
  ownAuthor: 'Tú',
  noteContact: 'sobre {{name}}',
  start: {
    title: 'Encuentra cualquier dato de un cliente',
    message:
      'Escribe un nombre, un teléfono, un correo o palabras de un mensaje o una nota. Incluye las conversaciones cerradas.',
  },
  threadStart: { title: 'Encuentra un mensaje', message: 'Escribe una palabra o un número de esta conversación.' },
  noResults: {
    title: 'Sin resultados',
    message: 'Nada coincide con «{{term}}». Revisa la ortografía o prueba con menos palabras.',
  },
  loadError: 'No se pudo buscar',
};

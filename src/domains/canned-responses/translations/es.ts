import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Respuestas guardadas',
  create: 'Nueva respuesta',
  createDescription: 'Escríbela una vez y reutilízala',
  edit: 'Editar respuesta',
  searchPlaceholder: 'Buscar respuestas guardadas',
  personal: 'Solo tú',
  loadError: 'No se pudieron cargar las respuestas guardadas',
  empty: {
    title: 'Aún no hay respuestas guardadas',
    message: 'Guarda las respuestas que más repites y escribe / en una conversación para usarlas.',
  },
  noResults: {
    title: 'Ninguna respuesta coincide',
    message: 'Prueba con otro atajo o con una palabra de la respuesta.',
  },
  form: {
    shortcut: 'Atajo',
    shortcutHint: 'Escribe / y esta palabra para encontrar la respuesta.',
    invalidShortcut: 'Escribe una palabra de hasta {{maxLength}} caracteres, sin espacios ni barras.',
    body: 'Respuesta',
    missingBody: 'Escribe la respuesta.',
    bodyTooLong: 'Una respuesta puede tener hasta {{maxLength, number}} caracteres.',
    unknownVariable: 'Kontor no puede rellenar «{{name}}». Elige uno de los datos de abajo.',
    variables: 'Añade un dato que se rellena solo',
    preview: 'Vista previa',
    sampleContactName: 'Ana Morales',
    sampleContactOrg: 'Morales e Hijos',
    share: 'Compartir con el equipo',
    shareDescription: 'La puede usar quien tenga acceso a la bandeja',
    readOnly: 'Solo quien la creó o un responsable puede cambiar esta respuesta.',
    saved: 'Respuesta guardada',
  },
  variables: {
    contact: { firstName: 'Nombre del cliente', name: 'Nombre completo del cliente', company: 'Empresa del cliente' },
    agent: { firstName: 'Tu nombre', name: 'Tu nombre completo' },
    company: { name: 'Tu empresa' },
  },
  deletion: {
    title: '¿Eliminar /{{shortcut}}?',
    message: 'No se podrá recuperar. Los mensajes ya enviados con ella no cambian.',
    confirm: 'Eliminar la respuesta',
    done: 'Respuesta eliminada',
  },
};

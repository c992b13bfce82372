import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Nueva conversación',
  start: 'Iniciar una conversación',
  pickContact: '¿A quién escribes?',
  changeContact: 'Cambiar',
  editContact: 'Editar contacto',
  loadError: 'No se pudo cargar este contacto',
  offline: 'Sin conexión. Tu borrador se guarda. Conéctate para enviarlo.',
  channel: 'Enviar a',
  byEmail: 'Correo · {{name}}',
  byWhatsapp: 'WhatsApp · {{name}}',
  body: 'Mensaje',
  missingBody: 'Escribe un mensaje.',
  sendEmail: 'Enviar correo',
  unverified: 'El visitante escribió esta dirección y no la ha confirmado. Ten cuidado con los datos personales.',
  templateOnly:
    'En WhatsApp, el primer mensaje usa una plantilla aprobada. Cuando respondan podrás escribir libremente.',
  chooseTemplate: 'Elegir una plantilla',
  noAddress: {
    title: 'Aún no hay forma de escribirle',
    message: 'Añade un correo, o un teléfono si usas WhatsApp.',
  },
  noChannel: {
    title: 'No hay correo ni WhatsApp conectados',
    message: 'Un administrador puede conectarlos en la web. El chat web siempre lo inicia el visitante.',
  },
};

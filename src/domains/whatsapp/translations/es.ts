import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  message: 'Mensaje de WhatsApp',
  location: 'Ubicación',
  openMap: 'Abrir en Mapas',
  sharedContact: 'Contacto compartido',
  form: 'Respuestas del formulario',
  order: 'Pedido del catálogo',
  itemCount_one: '{{count}} artículo',
  itemCount_other: '{{count}} artículos',
  reactedWith: 'El cliente reaccionó con {{emoji}}',
  downloading: 'Descargando…',
  media: { image: 'Foto', video: 'Vídeo', audio: 'Audio', document: 'Documento', sticker: 'Sticker' },
  unsupported: { title: 'Mensaje no compatible', message: 'Pide al cliente que lo envíe como texto o foto.' },
  labels: {
    forwarded: 'Reenviado',
    edited: 'Editado',
    referral: 'Desde un anuncio',
    choice: 'Eligió una opción',
    reaction: 'Reaccionó a un mensaje anterior',
    system: 'Aviso de WhatsApp',
    welcomeRequest: 'Abrió un chat contigo',
    template: 'Plantilla',
  },
  window: {
    endsToday: 'Respuesta libre hasta hoy, {{time}}',
    endsTomorrow: 'Respuesta libre hasta mañana, {{time}}',
    ended: 'El plazo de 24 horas ha terminado',
    notOpened: 'Esperando respuesta',
    templateRequired: 'Hasta que {{name}} escriba, WhatsApp solo entrega plantillas aprobadas.',
    followUpNote:
      'Queda fuera del plazo de 24 horas de WhatsApp. Necesitarás una plantilla si el cliente no escribe antes.',
  },
  limits: {
    unsupportedFile:
      'WhatsApp no puede enviar «{{name}}». Admite JPEG, PNG, MP4, audio, PDF, texto y archivos de Office.',
    fileTooLarge: '«{{name}}» supera el límite de {{maxMegabytes}} MB de WhatsApp para este tipo de archivo.',
  },
  templates: {
    choose: 'Elegir una plantilla',
    chooseAnother: 'Elegir otra',
    send: 'Enviar plantilla',
    preview: 'Lo que verá el cliente',
    search: 'Buscar plantillas',
    textOnly: 'Las plantillas con imagen, vídeo o archivo no aparecen.',
    noMatches: 'Ninguna plantilla coincide',
    loadError: 'No se pudieron cargar las plantillas',
    example: 'Por ejemplo, {{example}}',
    valueRequired: 'Rellena este campo.',
    valueTooLong: 'Usa como máximo {{maxLength, number}} caracteres.',
    variables: { header: 'Encabezado', body: 'Texto para [{{number}}]', button: 'Final del enlace' },
    empty: {
      title: 'No hay plantillas aprobadas',
      message: 'Un administrador puede añadir plantillas de texto en WhatsApp Manager. Aparecen aquí al aprobarse.',
    },
  },
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  subject: 'Asunto',
  noSubject: 'Sin asunto',
  missingSubject: 'Escribe un asunto.',
  cc: 'Cc',
  ccHint: 'Opcional. Separa las direcciones con un espacio o una coma.',
  invalidCc: '«{{address}}» no es una dirección de correo.',
  tooManyCc: 'Puedes poner en copia hasta {{maxCount}} personas.',
  toLine: 'Para: {{address}}',
  ccLine: 'Cc: {{addresses}}',
  viaLine: 'Enviado a través de {{address}}',
  undeliveredLine: 'No se entregó a {{addresses}}',
  automatic: 'Correo automático',
  showQuote: 'Mostrar texto citado',
  hideQuote: 'Ocultar texto citado',
  edit: 'Editar',
  editHeaders: 'Cambia el asunto y quién recibe una copia',
  headersTitle: 'Asunto y Cc',
  visitorLeft: 'El visitante salió del chat.',
  continueByEmail: 'Seguir por correo',
  saveHeaders: 'Listo',
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Etiquetas',
  search: 'Buscar etiquetas',
  searchOrCreate: 'Buscar o crear una etiqueta',
  searchForMore: 'Busca para encontrar más etiquetas.',
  create: 'Crear «{{name}}»',
  nameTooLong: 'Una etiqueta puede tener hasta {{maxLength}} caracteres.',
  empty: 'Tu empresa aún no tiene etiquetas.',
  noMatches: 'Ninguna etiqueta tiene ese nombre.',
  loadError: 'No se pudieron cargar las etiquetas',
  colour: 'Color',
  tones: {
    neutral: 'Gris',
    primary: 'Azul',
    teal: 'Turquesa',
    success: 'Verde',
    warning: 'Ámbar',
    danger: 'Rojo',
    violet: 'Violeta',
  },
};

import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  title: 'Empresa',
  description: '{{name}} usa Kontor desde el {{date}}.',
  details: { title: 'Datos', description: 'Tu equipo ve el nombre en la app, y los clientes, en el chat web.' },
  appSettings: {
    title: 'Hay más ajustes en la app',
    description:
      'Los responsables definen el horario, los plazos de respuesta, las categorías, las etiquetas y los campos de contacto en Más → Empresa.',
  },
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Fusionar contactos',
  merge: 'Fusionar',
  review: 'Revisar',
  dismiss: 'Son distintos',
  done: 'Contactos fusionados',
  emptyTitle: 'No hay duplicados',
  emptyMessage: 'Aquí aparecerán los contactos que parezcan la misma persona.',
  reasons: {
    unverified_email: 'Mismo correo, escrito en el chat web',
    same_name_and_org: 'Mismo nombre y empresa',
    same_name: 'Mismo nombre',
  },
  unverifiedHint: '{{name}} escribió el mismo correo en el chat web. No está verificado.',
  fieldToKeep: '{{label}} que se conserva',
  blockStatus: 'Estado',
  notBlocked: 'Sin bloquear',
  keptFromBoth: 'Se conserva de ambos',
  tagCount_one: '{{count}} etiqueta',
  tagCount_other: '{{count}} etiquetas',
  phoneCount_one: '{{count}} teléfono',
  phoneCount_other: '{{count}} teléfonos',
  emailCount_one: '{{count}} correo',
  emailCount_other: '{{count}} correos',
  undoHint: 'Puedes deshacerlo durante 30 días.',
  alreadyMerged: { title: 'Ya están fusionados', message: 'Ahora son un solo contacto.' },
};

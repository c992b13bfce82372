import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Contactos',
  search: 'Nombre, empresa, teléfono o correo',
  searchForMore: 'Busca para encontrar más contactos.',
  noMatches: 'No se encontraron contactos',
  loadError: 'No se pudieron cargar tus contactos',
  newContact: 'Nuevo contacto',
  create: 'Crear contacto',
  useExisting: 'Usar este contacto',
  blocked: 'Bloqueado',
  missingName: 'Escribe un nombre.',
  invalidEmail: 'Escribe un correo como nombre@ejemplo.com.',
  addressConflict: '{{name}} ya tiene {{value}}.',
  deletedAddressConflict: '{{value}} pertenece a {{name}}, un contacto eliminado que se puede restaurar.',
  fields: {
    name: 'Nombre',
    org: 'Empresa',
    phones: 'Teléfono',
    emails: 'Correo',
    stage: 'Etapa',
    ownerId: 'Responsable',
  },
  stages: { lead: 'Prospecto', customer: 'Cliente' },
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  roles: { member: 'Miembro', agent: 'Agente', manager: 'Responsable', admin: 'Admin' },
  currentMember: '{{name}} (tú)',
  search: 'Buscar personas',
  noMatches: 'Nadie tiene ese nombre',
  searchForMore: 'Busca para encontrar a más personas.',
  loadError: 'No se pudo cargar tu equipo',
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  name: 'Solicitud',
  numbered: 'Solicitud #{{number}}',
  erasedTitle: 'Solicitud eliminada',
  raise: 'Crear una solicitud',
  search: 'Buscar solicitudes',
  noMatches: 'Ninguna solicitud coincide',
  loadError: 'No se pudieron cargar las solicitudes',
  statuses: { new: 'Nueva', in_progress: 'En curso', waiting: 'En espera', resolved: 'Resuelta', closed: 'Cerrada' },
  priorities: { low: 'Baja', normal: 'Normal', high: 'Alta', urgent: 'Urgente' },
};

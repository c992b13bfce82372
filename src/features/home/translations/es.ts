import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Inicio',
  greetings: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  loadError: 'No se pudo cargar tu día',
  priority: {
    title: 'Te necesitan ahora',
    followUp: 'Retomar',
    dueBy: 'Límite {{time}}',
    types: {
      first_reply: 'Aún sin respuesta',
      next_reply: 'Espera respuesta',
      ticket_first_response: 'Solicitud sin respuesta',
      ticket_resolution: 'Solicitud sin resolver',
      follow_up: 'Hace {{duration}}',
    },
  },
  nextEvent: { title: 'Próximo evento', emptyTitle: 'Nada a la vista' },
  empty: { title: 'Estás al día', message: 'Aquí verás lo que sea urgente.' },
};

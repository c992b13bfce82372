import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Estadísticas',
  loadError: 'No se pudieron cargar las estadísticas',
  ranges: { '7d': '7 días', '30d': '30 días', '90d': '90 días' },
  metrics: {
    first_reply_time: {
      title: 'Primera respuesta',
      definition:
        'Mediana del tiempo entre el primer mensaje del cliente, o el que reabrió la conversación, y la primera respuesta de una persona. Solo cuenta el horario de atención.',
    },
    open_conversations: {
      title: 'Conversaciones abiertas',
      definition:
        'Las conversaciones abiertas al final de cada día o, para hoy, en este momento. Las pospuestas no cuentan.',
    },
    tickets_resolved: {
      title: 'Solicitudes resueltas',
      definition: 'Las solicitudes, en el día en que se resolvieron. Una reabierta cuenta cuando se resuelve de nuevo.',
    },
    hours_worked: {
      title: 'Horas trabajadas',
      definition:
        'De la entrada a la salida, en el día de la entrada. No cuentan las sesiones en curso ni las que no tienen salida.',
    },
    course_completion: {
      title: 'Cursos completados',
      definition: 'De todos los cursos asignados a miembros activos hasta el final de cada día, la parte ya terminada.',
    },
    customer_rating: {
      title: 'Valoración de clientes',
      definition:
        'La media de las estrellas, de 1 a 5, que dieron los clientes tras un chat web, en el día en que lo valoraron.',
    },
    deadlines_met: {
      title: 'Plazos cumplidos',
      definition: 'De las solicitudes resueltas, la parte que cumplió los plazos de primera respuesta y de resolución.',
    },
  },
  percent: '{{value}} %',
  percentagePoints: '{{value}} pp',
  noData: 'Sin datos',
  noChange: 'Sin cambios',
  changes: { up: 'Sube {{amount}}', down: 'Baja {{amount}}' },
  durationChanges: { up: '{{amount}} más lenta', down: '{{amount}} más rápida' },
  previousValue: '{{dayCount}} días anteriores: {{value}}',
  noPreviousValue: 'Sin datos de los {{dayCount}} días anteriores',
  summary: {
    lowest: 'Mínimo de {{value}} el {{date}}',
    highest: 'Máximo de {{value}} el {{date}}',
    gaps_one: '{{count}} día sin datos',
    gaps_other: '{{count}} días sin datos',
  },
  selectionHint: 'Toca o recorre el gráfico para ver un día.',
  selectedDay: 'Abajo solo ves el {{date}}.',
  allDays: 'Todos los días',
  repliesByAgent: 'Respuestas por agente',
  breakdown: 'Desglose',
  dimensions: {
    member: 'Por persona',
    team: 'Por equipo',
    channel: 'Por canal',
    category: 'Por categoría',
    course: 'Por curso',
  },
  unassigned: 'Sin asignar',
  noTeam: 'Sin equipo',
  recordTitles: {
    reply: 'Primeras respuestas',
    conversation: 'Conversaciones',
    rating: 'Valoraciones',
    ticket: 'Solicitudes',
    session: 'Sesiones',
    enrollment: 'Cursos asignados',
  },
  recordCounts: {
    reply_one: '{{number}} respuesta',
    reply_other: '{{number}} respuestas',
    conversation_one: '{{number}} conversación',
    conversation_other: '{{number}} conversaciones',
    rating_one: '{{number}} valoración',
    rating_other: '{{number}} valoraciones',
    ticket_one: '{{number}} solicitud',
    ticket_other: '{{number}} solicitudes',
    session_one: '{{number}} sesión',
    session_other: '{{number}} sesiones',
    enrollment_one: '{{number}} asignación',
    enrollment_other: '{{number}} asignaciones',
  },
  outcomes: { met: 'A tiempo', missed: 'Tarde', completed: 'Hecho', unfinished: 'Pendiente' },
  empty: {
    title: 'Aún no hay nada que medir',
    message: 'Los gráficos aparecen cuando tu equipo responde a clientes, resuelve solicitudes y ficha.',
    action: 'Abrir la bandeja',
  },
  noRecords: { title: 'Nada en este periodo', message: 'Prueba con otro día o un periodo más largo.' },
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  todayShift: 'Turno de hoy · {{start}}–{{end}}',
  tomorrowShift: 'Próximo turno · mañana, {{time}}',
  nextShift: 'Próximo turno · {{day}}, {{time}}',
  companyTime: '{{times}}, hora de {{city}}',
  noShift: 'Hoy no tienes turno',
  checkedIn: 'Dentro',
  checkIn: 'Fichar entrada',
  checkOut: 'Fichar salida',
  checkInTime: '{{day}}, entrada: {{time}}',
  noConnection: 'Sin conexión: reinténtalo',
  workedToday: 'trabajado hoy',
  workedOvernight: 'trabajado en este turno',
  progress: 'Parte del turno trabajada',
  forgotten: {
    title: 'No fichaste la salida',
    action: 'Indicar la hora de salida',
  },
  endTime: {
    title: '¿A qué hora terminaste?',
    message: 'Estas horas cuentan cuando un responsable las aprueba. Puedes volver a fichar enseguida.',
    reason: 'Olvidé fichar la salida',
  },
  sendForApproval: 'Enviar para aprobar',
  correctionSent: 'Enviado a tu responsable',
  correctionSaved: 'Horas actualizadas',
};

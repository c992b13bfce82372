import type { Language } from '../../infrastructure/database/schema.generated.ts';

export type TimesheetStatus = 'missing_check_out' | 'checked_in' | 'correction_pending' | 'corrected' | 'complete';

export function buildTimesheetHeaders(timeZone: string, language: Language): string[] {
  return [
    { en: 'Name', es: 'Nombre' },
    { en: 'Email', es: 'Correo' },
    { en: 'Date', es: 'Fecha' },
    { en: `Check-in (${timeZone})`, es: `Entrada (${timeZone})` },
    { en: `Check-out (${timeZone})`, es: `Salida (${timeZone})` },
    { en: 'Minutes', es: 'Minutos' },
    { en: 'Hours', es: 'Horas' },
    { en: 'Minutes late', es: 'Minutos de retraso' },
    { en: 'Status', es: 'Estado' },
    { en: 'Reason', es: 'Motivo' },
  ].map((header) => header[language]);
}

export const TIMESHEET_STATUS_TEXTS: Record<TimesheetStatus, Record<Language, string>> = {
  missing_check_out: { en: 'Missing check-out', es: 'Falta la salida' },
  checked_in: { en: 'Checked in', es: 'Dentro' },
  correction_pending: { en: 'Correction pending', es: 'Corrección pendiente' },
  corrected: { en: 'Corrected', es: 'Corregido' },
  complete: { en: 'Complete', es: 'Completo' },
};

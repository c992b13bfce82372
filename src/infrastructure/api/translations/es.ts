import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  network_error: 'No se pudo conectar con Kontor. Revisa tu conexión e inténtalo de nuevo.',
  unexpected_error: 'Algo salió mal. Inténtalo de nuevo.',
  invalid_input: 'Algunos datos no son válidos. Revísalos e inténtalo de nuevo.',
  unauthenticated: 'Vuelve a iniciar sesión.',
  invalid_credentials: 'El correo o la contraseña no son correctos',
  session_revoked: 'Tu sesión se ha cerrado. Vuelve a iniciar sesión.',
  company_not_selected: 'Primero elige una empresa.',
  member_disabled: 'Tu cuenta está desactivada. Pide acceso a tu administrador.',
  forbidden: 'Tu rol no permite hacer esto.',
  not_found: 'Esto ya no está disponible.',
  id_conflict: 'No se pudo guardar. Vuelve a crearlo.',
  last_admin: 'Una empresa necesita al menos un administrador.',
  reply_conflict: 'Alguien del equipo respondió antes.',
  deletion_window_expired: 'Un mensaje solo se puede eliminar durante 24 horas.',
  rating_not_requested: 'Esta conversación no se puede valorar ahora.',
  assignee_unavailable: 'No se puede asignar a esa persona. Elige a otra.',
  channel_disconnected: 'Este canal está desconectado. Pide a tu administrador que vuelva a conectarlo.',
  snooze_time_not_in_future: 'Para posponer, elige una hora futura.',
  unseen_customer_message: 'El cliente acaba de escribir. Lee primero su mensaje.',
  follow_up_pending: 'Se acaba de programar un seguimiento, así que no se cerró.',
  payload_too_large: 'Es demasiado grande para enviarlo.',
  rate_limited: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  internal_error: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
};

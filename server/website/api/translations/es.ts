import type { TranslationOf } from '../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  network_error: 'No se pudo conectar con Kontor. Revisa tu conexión e inténtalo de nuevo.',
  invalid_input: 'Algunos datos no son válidos. Revísalos e inténtalo de nuevo.',
  invalid_credentials: 'El correo o la contraseña no son correctos',
  session_revoked: 'Tu sesión se ha cerrado. Vuelve a iniciarla.',
  member_disabled: 'Tu cuenta está desactivada. Pide acceso a tu administrador.',
  forbidden: 'Tu rol no permite hacer esto.',
  not_found: 'Esto ya no está disponible.',
  last_admin: 'Una empresa necesita al menos un administrador activo. Nombra antes a otra persona.',
  sign_up_closed: 'Aquí no se pueden crear empresas. Pide una invitación a tu administrador.',
  account_exists: 'Este correo ya tiene una cuenta. Inicia sesión para crear una empresa.',
  link_expired:
    'El enlace ha caducado o ya se ha usado. Pide otro enlace, o inicia sesión si ya completaste este paso.',
  invitation_expired: 'Pide una invitación nueva a tu administrador',
  invitation_used: 'Esta invitación ya se ha aceptado. Inicia sesión con tu correo y tu contraseña.',
  team_name_conflict: 'Ya hay otro equipo con este nombre.',
  last_lesson: 'Hay personas haciendo este curso, así que necesita al menos una lección.',
  lesson_limit_reached: 'Un curso puede tener hasta 100 lecciones.',
  lesson_video_unsupported: 'Usa un solo vídeo MP4 o MOV.',
  payload_too_large: 'Es demasiado grande para guardarlo.',
  file_too_large: 'Los archivos pueden ocupar hasta 50 MB.',
  storage_full: 'El servidor de Kontor no tiene espacio. Inténtalo cuando vuelva a tener.',
  document_name_conflict: 'Esa carpeta ya tiene un documento con este nombre.',
  directory_name_conflict: 'Ahí ya hay una carpeta con este nombre.',
  directory_cycle: 'Una carpeta no se puede mover dentro de sí misma.',
  directory_depth_exceeded: 'Las carpetas pueden tener hasta 10 niveles.',
  upload_not_found: 'El archivo no terminó de subirse. Inténtalo de nuevo.',
  rate_limited: 'Demasiados intentos. Espera un rato e inténtalo de nuevo.',
  internal_error: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
};

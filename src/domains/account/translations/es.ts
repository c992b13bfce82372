import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  forgotPassword: '¿La has olvidado?',
  incorrectPassword: 'La contraseña no es correcta',
  passwordRule: 'Al menos {{minLength}} caracteres',
  shortPassword: 'Usa al menos {{minLength}} caracteres',
  browserUnavailable: 'No se pudo abrir el navegador. Ve a {{url}}',
  name: 'Tu nombre',
  erasedMember: 'Miembro eliminado',
  unlockWith: {
    face_id: 'Desbloquear con Face ID',
    touch_id: 'Desbloquear con Touch ID',
    fingerprint: 'Desbloquear con la huella',
    face: 'Desbloquear con la cara',
    unspecified: 'Desbloquear con huella o cara',
  },
};

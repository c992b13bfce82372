import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  openSettings: 'Abrir Ajustes',
  settingsUnavailable: 'Abre los ajustes del teléfono y elige Kontor.',
  camera: {
    title: 'Permite el uso de la cámara',
    reason: 'Kontor necesita la cámara para hacer fotos y videollamadas. Puedes activarla en Ajustes.',
  },
  microphone: {
    title: 'Permite el uso del micrófono',
    reason: 'Kontor necesita el micrófono para grabar tu voz y hacer llamadas. Puedes activarlo en Ajustes.',
  },
  notifications: {
    title: 'Permite las notificaciones',
    reason:
      'Kontor necesita las notificaciones para avisarte de mensajes y seguimientos. Puedes activarlas en Ajustes.',
  },
};

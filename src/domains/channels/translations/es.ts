import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  broken: '«{{name}}» no funciona: {{fault}}. {{nextStep}}',
  repairOnWebsite: 'Arréglalo en la web.',
  askAdmin: 'Un administrador puede arreglarlo.',
  faults: {
    credentials_rejected: 'se rechazó su contraseña o token',
    invalid_settings: 'sus ajustes son incorrectos',
    host_unreachable: 'su servidor no responde',
    private_address: 'su servidor está en una red privada',
    insecure_connection: 'su servidor no ofrece una conexión segura',
    account_restricted: 'el proveedor ha restringido la cuenta',
    payment_required: 'el proveedor requiere un pago',
    storage_full: 'el servidor de Kontor no tiene espacio',
  },
  notDelivered: 'No entregado',
  deliveryUnconfirmed: 'Entrega sin confirmar',
  failureReasons: {
    unconfirmed: 'La conexión se cortó durante el envío. Puede que el cliente lo tenga.',
    service_unavailable: 'El proveedor no estuvo disponible durante más de una hora.',
    channel_broken: 'El canal no funcionaba. Reinténtalo cuando un administrador lo arregle.',
    channel_disconnected: 'El canal se desconectó antes del envío.',
    recipient_unreachable: 'No se puede contactar con el cliente en este número o dirección.',
    recipient_opted_out: 'El cliente ha desactivado los mensajes de marketing.',
    mailbox_full: 'El buzón del cliente está lleno.',
    message_too_large: 'Es demasiado grande. Prueba con menos archivos o más pequeños.',
    attachment_rejected: 'Se rechazó el archivo. Prueba con otro formato.',
    window_closed: 'El plazo de 24 horas había terminado. Envía una plantilla.',
    template_rejected: 'WhatsApp rechazó esta plantilla. Puede que haya cambiado o esté en pausa.',
    withheld: 'WhatsApp lo retuvo para limitar el marketing. Espera un día antes de reintentarlo.',
    rejected: 'El proveedor rechazó este mensaje.',
  },
  resend: {
    title: '¿Enviarlo de nuevo?',
    message: 'Si el primero llegó, el cliente recibirá este mensaje dos veces.',
    confirm: 'Enviar de nuevo',
  },
  notices: {
    unparsed_content: { title: 'Mensaje ilegible', message: 'Se conserva tal como llegó.' },
    attachment_too_large: {
      title: 'Archivo demasiado grande',
      message: 'Supera los 50 MB. Pide una copia más pequeña.',
    },
    attachment_unavailable: { title: 'Falta un archivo', message: 'No se pudo descargar. Pídelo de nuevo.' },
  },
};

import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Ajustes',
  preferences: 'Preferencias',
  account: 'Cuenta',
  security: 'Seguridad',
  language: 'Idioma',
  theme: 'Tema',
  system: 'Sistema',
  light: 'Claro',
  dark: 'Oscuro',
  profile: {
    title: 'Nombre y foto',
    nameHint: 'Tu nombre lo ven tu equipo y los clientes a los que respondes.',
    missingName: 'Escribe tu nombre',
    photo: 'Foto de perfil',
    addPhoto: 'Añadir una foto',
    changePhoto: 'Cambiar la foto',
    photoOptions: { camera: 'Hacer una foto', gallery: 'Elegir una foto', remove: 'Quitar la foto' },
    saved: 'Perfil guardado',
  },
  lock: {
    explanation:
      'Kontor se bloqueará al iniciarse y tras 5 minutos en segundo plano. Escribe tu contraseña para activarlo.',
    prompt: 'Confirma que eres tú',
    enable: 'Activar',
    enabled: 'Bloqueo activado',
    notEnabled: 'El teléfono no confirmó que eres tú, así que el bloqueo sigue desactivado.',
  },
  password: {
    title: 'Cambiar contraseña',
    explanation: 'Tu sesión seguirá abierta en este teléfono y se cerrará en tus otros dispositivos.',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    submit: 'Guardar la contraseña',
    changed: 'Contraseña cambiada',
  },
  devices: {
    title: 'Tus dispositivos',
    loadError: 'No se pudieron cargar tus dispositivos',
    current: 'Este dispositivo',
    others: 'Otros dispositivos',
    activeNow: 'Activo ahora',
    platforms: { ios: 'iPhone', android: 'Teléfono Android', website: 'Web de Kontor' },
    emptyTitle: 'No hay otros dispositivos',
    emptyMessage: 'Solo has iniciado sesión aquí.',
    hint: '¿No reconoces alguno? Cierra su sesión y cambia tu contraseña.',
    signOut: 'Cerrar sesión en {{name}}',
    confirmTitle: '¿Cerrar sesión en {{name}}?',
    confirmMessage: 'Hará falta tu contraseña para volver a entrar.',
    signedOut: 'Sesión cerrada en {{name}}',
  },
  deletion: {
    title: 'Eliminar mis datos',
    onlyCompany:
      'Un administrador de {{company}} completa tu solicitud, y con ella se elimina tu cuenta. No se puede deshacer.',
    severalCompanies:
      'Un administrador de {{company}} completa tu solicitud. No se puede deshacer. En tus otras empresas no cambia nada.',
    deleted: {
      title: 'Qué se elimina',
      description:
        'Tu perfil, dispositivos, mensajes de chat, solicitudes personales, horas, eventos, progreso en cursos e historial del asistente.',
    },
    kept: {
      title: 'Qué conserva la empresa',
      description: 'Tus respuestas a clientes, notas y documentos compartidos, a nombre de «Miembro eliminado».',
    },
    signedOut: {
      title: 'Al solicitarlo',
      description:
        'Se cierran todas tus sesiones en esta empresa. Se pierden los borradores y mensajes sin enviar de este teléfono.',
    },
    submit: 'Solicitar la eliminación',
    sent: 'Solicitud enviada. Te escribiremos cuando se complete.',
    pending: 'Lo solicitaste el {{date}}. Falta que lo complete un administrador.',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión en Kontor?',
    message: 'Los borradores y los datos guardados se eliminarán de este teléfono.',
    unsent_one: 'Hay {{count}} mensaje sin enviar. Se perderá si cierras sesión ahora.',
    unsent_other: 'Hay {{count}} mensajes sin enviar. Se perderán si cierras sesión ahora.',
    confirm: 'Cerrar sesión ahora',
  },
};

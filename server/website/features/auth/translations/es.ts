import type { TranslationOf } from '../../../i18n/i18n.ts';
import type { en } from './en.ts';

export const es: TranslationOf<typeof en> = {
  email: 'Correo de trabajo',
  yourName: 'Tu nombre',
  password: 'Contraseña',
  passwordMissing: 'Escribe tu contraseña.',
  newPassword: 'Elige una contraseña',
  passwordRule: 'Al menos 10 caracteres',
  passwordTooShort: 'Usa al menos 10 caracteres.',
  signedInAs: 'Has iniciado sesión como {{email}}.',
  backToSignIn: 'Ir al inicio de sesión',
  sendLink: 'Enviarme un enlace',
  checkEmail: 'Revisa tu correo',
  requestAgain: 'Pedir otro enlace',
  signIn: {
    title: 'Iniciar sesión',
    description: 'Gestiona tu empresa, su gente y sus canales.',
    noAccount: '¿Aún no usas Kontor?',
  },
  signUp: {
    title: 'Crea una cuenta',
    description: 'Primero confirma tu correo; después, crea tu empresa.',
    sent: 'Hemos escrito a {{email}}. Abre el enlace para continuar. Si no llega nada, mira en la carpeta de spam.',
    closed: 'El registro está cerrado',
  },
  forgotPassword: {
    link: '¿Olvidaste tu contraseña?',
    title: 'Restablece tu contraseña',
    description: 'Te enviaremos un enlace para elegir una nueva.',
    sent: 'Si {{email}} tiene una cuenta, el enlace ya está en camino. Sirve durante una hora.',
  },
  resetPassword: {
    description: 'Se cerrará la sesión de {{email}} en los demás dispositivos.',
    submit: 'Guardar contraseña',
    success: 'Tu contraseña se ha cambiado',
  },
  companyPicker: { title: 'Elige una empresa' },
  newCompany: {
    firstTitle: 'Crea tu empresa',
    description: 'La administrarás como {{email}}.',
    submit: 'Crear empresa',
  },
  invitation: {
    title: 'Únete a {{companyName}}',
    description: 'Esta invitación es para {{email}}.',
    inviter: '{{role}} · te ha invitado',
    openApp: 'Abrir en la app',
    alternative: 'o acéptala aquí',
    existingPassword: 'Ya tienes una cuenta. Escribe su contraseña.',
    submit: 'Unirme al equipo',
  },
  unusableLink: {
    link_expired: 'Este enlace ya no sirve',
    invitation_expired: 'Esta invitación ha caducado',
    invitation_used: 'Ya formas parte del equipo',
  },
};

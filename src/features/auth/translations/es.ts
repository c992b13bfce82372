import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  title: 'Inicia sesión en Kontor',
  subtitle: 'Tus clientes y tu equipo, en un solo lugar.',
  email: 'Correo de trabajo',
  password: 'Contraseña',
  submit: 'Iniciar sesión',
  invalidEmail: 'Escribe un correo como nombre@example.com',
  missingPassword: 'Escribe tu contraseña',
  noCompany: 'Primero crea tu empresa en la web',
  newHere: '¿Es tu primera vez? Abre la invitación de tu administrador o',
  setUpCompany: 'crea tu empresa',
  invitation: {
    title: 'Únete a {{company}}',
    inviter: '{{name}} te ha invitado',
    inviterRole: '{{role}} en {{company}}',
    optional: 'Opcional',
    choosePassword: 'Elige una contraseña',
    existingAccount: 'Ya tienes una cuenta de Kontor. Escribe su contraseña.',
    emailHint: 'Iniciarás sesión como {{email}}',
    submit: 'Unirme al equipo',
    otherAccount: 'Esta invitación es para {{email}}, pero has iniciado sesión como {{currentEmail}}.',
    signOut: 'Cerrar sesión y continuar',
    loadError: 'No se pudo abrir la invitación',
    unusableTitles: { invitation_expired: 'Esta invitación ha caducado', invitation_used: 'Ya te has unido' },
    goToSignIn: 'Ir a iniciar sesión',
  },
  companyPicker: { title: 'Elige una empresa', subtitle: 'Puedes cambiarla cuando quieras desde Más.' },
};

import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MailContent } from '../mail/mail-content.ts';

interface InvitationMailValues {
  companyName: string;
  inviterName: string;
  url: string;
  lifetimeDays: number;
}

export const INVITATION_MAILS: Record<Language, (values: InvitationMailValues) => MailContent> = {
  en: ({ companyName, inviterName, url, lifetimeDays }) => ({
    subject: `${inviterName} invited you to ${companyName} on Kontor`,
    heading: `Join ${companyName}`,
    paragraphs: [
      `${inviterName} invited you to Kontor, where ${companyName} keeps its customer conversations and daily work.`,
      `Open this link on your phone or computer. It works once, for ${lifetimeDays} days.`,
    ],
    button: { label: 'Accept invitation', url },
    footnote: 'If you weren’t expecting this invitation, ignore this email.',
  }),
  es: ({ companyName, inviterName, url, lifetimeDays }) => ({
    subject: `${inviterName} te ha invitado a ${companyName} en Kontor`,
    heading: `Únete a ${companyName}`,
    paragraphs: [
      `${inviterName} te ha invitado a Kontor, donde ${companyName} reúne sus conversaciones con clientes y su trabajo diario.`,
      `Abre este enlace en tu teléfono u ordenador. Sirve una vez, durante ${lifetimeDays} días.`,
    ],
    button: { label: 'Aceptar la invitación', url },
    footnote: 'Si no esperabas esta invitación, ignora este correo.',
  }),
};

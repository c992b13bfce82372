import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MailContent } from '../mail/mail-content.ts';

interface RequestDetails {
  memberName: string;
  companyName: string;
  url: string;
}

/** For the admins. */
export const DELETION_REQUESTED_MAILS: Record<Language, (details: RequestDetails) => MailContent> = {
  en: ({ memberName, companyName, url }) => ({
    subject: `${memberName} asked for their data to be deleted`,
    heading: 'A deletion request is waiting',
    paragraphs: [
      `${memberName} asked for their personal data at ${companyName} to be deleted.`,
      'Nothing is deleted until an admin completes the request.',
    ],
    button: { label: 'Review the request', url },
    footnote: `You get this because you are an admin of ${companyName}.`,
  }),
  es: ({ memberName, companyName, url }) => ({
    subject: `${memberName} ha pedido que se eliminen sus datos`,
    heading: 'Hay una solicitud de eliminación pendiente',
    paragraphs: [
      `${memberName} ha pedido que se eliminen sus datos personales en ${companyName}.`,
      'No se elimina nada hasta que un administrador complete la solicitud.',
    ],
    button: { label: 'Revisar la solicitud', url },
    footnote: `Recibes este correo porque administras ${companyName}.`,
  }),
};

/** For the erased member. */
export const DELETION_COMPLETED_MAILS: Record<Language, (companyName: string) => MailContent> = {
  en: (companyName) => ({
    subject: `Your data at ${companyName} has been deleted`,
    heading: 'Your data has been deleted',
    paragraphs: [
      `${companyName} has completed your request. Your profile and personal data there are gone.`,
      'Work that you did for the company, such as replies to customers, stays under “Deleted member”.',
    ],
    footnote:
      'If you belong to another company on Kontor, nothing changes there. Otherwise your account is deleted too.',
  }),
  es: (companyName) => ({
    subject: `Tus datos en ${companyName} se han eliminado`,
    heading: 'Tus datos se han eliminado',
    paragraphs: [
      `${companyName} ha completado tu solicitud. Tu perfil y tus datos personales ya no están allí.`,
      'El trabajo que hiciste para la empresa, como las respuestas a clientes, se conserva sin tu nombre como autor.',
    ],
    footnote: 'Si perteneces a otra empresa en Kontor, allí no cambia nada. Si no, tu cuenta también se ha eliminado.',
  }),
};

import type { Mail, Mailer } from '../../src/infrastructure/mail/mailer.ts';

/** Everything that this process has sent, oldest first. */
export const sentMails: Mail[] = [];

export const fakeMailer: Mailer = {
  sendMail: (mail) => {
    sentMails.push(mail);
    return Promise.resolve();
  },
};

/** Lists the mail to one address, oldest first, each with the URLs in its text. */
export function listSentMails(address: string): (Mail & { links: string[] })[] {
  return sentMails
    .filter(({ to }) => to === address)
    .map((mail) => ({ ...mail, links: mail.text.match(/^https?:\/\/\S+$/gm) ?? [] }));
}

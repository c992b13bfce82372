export interface Mail {
  to: string;
  subject: string;
  html: string;
  text: string;
}

/** Sends the server's own mail, such as invitations. Customer email uses each channel's mailbox. */
export interface Mailer {
  /** Rejects with `RecipientRefusedError` when a retry cannot succeed, and with another error otherwise. */
  sendMail: (mail: Mail) => Promise<void>;
}

export class RecipientRefusedError extends Error {}

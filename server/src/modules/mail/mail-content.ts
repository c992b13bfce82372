import type { Language } from '../../infrastructure/database/schema.generated.ts';

export interface MailRecipient {
  email: string;
  language: Language;
}

export interface MailLink {
  label: string;
  url: string;
}

export interface MailItem extends MailLink {
  detail: string;
}

/** Every field is plain text in the recipient's language; the layout escapes it. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Linked rows between the paragraphs and the button. */
  items?: MailItem[];
  button?: MailLink;
  /** Why the recipient gets this mail, or what to do about an unexpected one. */
  footnote: string;
}

import type { Config } from '../../infrastructure/config.ts';
import type { Language } from '../../infrastructure/database/schema.generated.ts';
import { getAppLinkUrl } from '../mail/app-link.handler.ts';
import type { MailContent, MailItem } from '../mail/mail-content.ts';
import { getNotificationDefinition } from '../notifications/notification-types.ts';
import type { MemberNotification } from '../notifications/notifications.schemas.ts';
import { getDigestSummary } from './digest-summaries.ts';
import type { DigestRecipient } from './digests.repository.ts';

const MAX_ITEM_COUNT = 15;

interface DigestTexts {
  formatHeading: (count: number) => string;
  formatIntroduction: (companyName: string) => string;
  truncationNotice: string;
  buttonLabel: string;
  footnote: string;
}

const TEXTS: Record<Language, DigestTexts> = {
  en: {
    formatHeading: (count) => (count === 1 ? '1 unread notification' : `${count} unread notifications`),
    formatIntroduction: (companyName) => `Here’s what happened at ${companyName} while you were away.`,
    truncationNotice: `These are the latest ${MAX_ITEM_COUNT}. The rest are in the app.`,
    buttonLabel: 'Open Kontor',
    footnote: 'You get this summary at most once an hour. Turn it off in the app, under Settings → Notifications.',
  },
  es: {
    formatHeading: (count) => (count === 1 ? '1 notificación sin leer' : `${count} notificaciones sin leer`),
    formatIntroduction: (companyName) => `Esto es lo que ha pasado en ${companyName} mientras no estabas.`,
    truncationNotice: `Estas son las ${MAX_ITEM_COUNT} más recientes. El resto está en la app.`,
    buttonLabel: 'Abrir Kontor',
    footnote: 'Recibes este resumen una vez por hora como máximo. Desactívalo en la app, en Ajustes → Notificaciones.',
  },
};

function getAppPath({ type, entityId }: MemberNotification): string {
  const { entity, category } = getNotificationDefinition(type);
  if (entity === 'conversation') return `conversations/${entityId}`;
  if (entity === 'contact') return `contacts/${entityId}`;
  return category === 'helpdesk' ? `requests/${entityId}` : 'notifications';
}

function createItem(config: Config, language: Language, notification: MemberNotification): MailItem {
  const { type, subject, preview } = notification;
  const summary = getDigestSummary(type, language);
  return {
    label: subject ?? summary,
    detail: preview ? `${summary}: ${preview}` : summary,
    url: getAppLinkUrl(config, getAppPath(notification)),
  };
}

/** `notifications` are newest first. */
export function createDigestMail(
  config: Config,
  { language, companyName }: DigestRecipient,
  notifications: MemberNotification[],
): MailContent {
  const texts = TEXTS[language];
  const heading = texts.formatHeading(notifications.length);
  const introduction = texts.formatIntroduction(companyName);
  return {
    subject: `${heading} · ${companyName}`,
    heading,
    paragraphs: notifications.length > MAX_ITEM_COUNT ? [introduction, texts.truncationNotice] : [introduction],
    items: notifications.slice(0, MAX_ITEM_COUNT).map((notification) => createItem(config, language, notification)),
    button: { label: texts.buttonLabel, url: getAppLinkUrl(config, 'notifications') },
    footnote: texts.footnote,
  };
}

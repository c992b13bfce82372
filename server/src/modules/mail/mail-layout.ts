import escapeHtml from 'escape-html';
import type { Language } from '../../infrastructure/database/schema.generated.ts';
import type { MailContent, MailItem, MailLink } from './mail-content.ts';

// Mail clients drop style sheets and block images, so the layout uses tables, inline styles and text only.
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const SMALL_TEXT = 'font-size:13px;line-height:19px;color:#5B6478';
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';

function renderParagraph(text: string): string {
  return `<p style="margin:0 0 16px">${escapeHtml(text)}</p>`;
}

function renderItem({ label, detail, url }: MailItem): string {
  return `<p style="margin:0 0 8px;padding:12px 16px;border-radius:12px;background:#F4F6FB">
    <a href="${escapeHtml(url)}" style="color:#00338D;font-weight:600;text-decoration:none">${escapeHtml(label)}</a><br>
    <span dir="auto" style="font-size:14px;color:#5B6478">${escapeHtml(detail)}</span>
  </p>`;
}

function renderButton({ label, url }: MailLink): string {
  return `<table ${TABLE} style="margin:24px 0 16px"><tr><td style="border-radius:12px;background:#00338D">
    <a href="${escapeHtml(url)}" style="display:block;padding:13px 24px;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(label)}</a>
  </td></tr></table>
  <p style="margin:0;${SMALL_TEXT};word-break:break-all">${escapeHtml(url)}</p>`;
}

export function renderMailHtml(content: MailContent, language: Language): string {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;background:#F4F6FB">
<table ${TABLE} width="100%" style="background:#F4F6FB"><tr><td align="center" style="padding:32px 16px">
  <table ${TABLE} width="100%" style="max-width:560px;${FONT};font-size:15px;line-height:22px;color:#1E2538;word-break:break-word">
    <tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;background:#00338D;color:#FFFFFF;font-size:20px;font-weight:700">Kontor</td></tr>
    <tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#FFFFFF">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${escapeHtml(content.heading)}</h1>
      ${content.paragraphs.map(renderParagraph).join('')}
      ${content.items?.map(renderItem).join('') ?? ''}
      ${content.button ? renderButton(content.button) : ''}
    </td></tr>
    <tr><td style="padding:16px 28px;${SMALL_TEXT}">${escapeHtml(content.footnote)}</td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
}

export function renderMailText({ heading, paragraphs, items = [], button, footnote }: MailContent): string {
  return [
    heading,
    ...paragraphs,
    ...items.map(({ label, detail, url }) => `${label}\n${detail}\n${url}`),
    ...(button ? [`${button.label}:\n${button.url}`] : []),
    `-- \nKontor\n${footnote}`,
  ].join('\n\n');
}

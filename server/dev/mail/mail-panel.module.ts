import escapeHtml from 'escape-html';
import type { ServerModule } from '../../src/infrastructure/server-module.ts';
import { devPagePolicy, renderDevPage } from '../dev-page/dev-page.ts';
import { listSentMails, sentMails } from './fake-mailer.ts';

function renderMailList(selectedIndex: number): string {
  const links = sentMails.map(
    ({ to, subject }, index) => `
      <a href="/dev/mail?index=${index}" ${index === selectedIndex ? 'aria-current="true"' : ''}>
        <strong>${escapeHtml(subject)}</strong><span class="muted">${escapeHtml(to)}</span>
      </a>`,
  );
  return `<section class="card mail-list">${links.reverse().join('')}</section>`;
}

function renderMailbox(selectedIndex: number): string {
  const mail = sentMails[selectedIndex];
  if (!mail) return '<section class="card">Nothing yet. Sign up, invite someone or reset a password.</section>';
  const previewHtml = mail.html.replace('<head>', '<head><base target="_blank">');
  return `
    <div class="columns">
      ${renderMailList(selectedIndex)}
      <iframe class="mail-preview" title="${escapeHtml(mail.subject)}" srcdoc="${escapeHtml(previewHtml)}"></iframe>
    </div>`;
}

export const mailPanelModule: ServerModule = {
  mountHandlers: (app) => {
    app.get('/dev/mail', devPagePolicy, (request, response) => {
      const bodyHtml = `
        <h1>Sent mail</h1>
        <p class="muted">What the server would have sent through SMTP_URL since it started, newest first.</p>
        ${renderMailbox(Number(request.query.index ?? sentMails.length - 1))}`;
      response.send(renderDevPage('/dev/mail', bodyHtml));
    });
    app.get('/dev/mail/:address', (request, response) => {
      response.json(listSentMails(request.params.address));
    });
  },
};

import path from 'node:path';
import express from 'express';
import type { ServerModule } from '../../src/infrastructure/server-module.ts';
import logins from '../logins.json' with { type: 'json' };
import { devPagePolicy, renderDevPage } from './dev-page.ts';
import { type DevPanel, devPanels } from './dev-panels.ts';

function renderPanelCard(panel: DevPanel): string {
  return `
    <a class="card panel-card" href="${panel.path}" style="--panel-color: ${panel.color}">
      <span class="panel-picture" aria-hidden="true"><i></i><i></i><i></i></span>
      <h2>${panel.title}</h2>
      <p class="muted">${panel.description}</p>
    </a>`;
}

function renderIndex(): string {
  const loginRows = logins.map(
    ({ role, email, password, note = '' }) =>
      `<tr><td>${role}</td><td><code>${email}</code></td><td><code>${password}</code></td><td class="muted">${note}</td></tr>`,
  );
  return `
    <h1>Write to Alder &amp; Oak as a customer</h1>
    <p class="muted">Messages take the same path as in production, and nothing leaves this computer.</p>
    <div class="panel-grid">${devPanels.map(renderPanelCard).join('')}</div>
    <section class="card table-card">
      <h2>Then sign in to the app and answer</h2>
      <table>
        <thead><tr><th>Role</th><th>Email</th><th>Password</th><th>Note</th></tr></thead>
        <tbody>${loginRows.join('')}</tbody>
      </table>
    </section>`;
}

export const devPageModule: ServerModule = {
  mountHandlers: (app) => {
    app.use('/dev/assets', express.static(path.join(import.meta.dirname, 'assets')));
    app.get('/dev', devPagePolicy, (_request, response) => {
      response.send(renderDevPage('/dev', renderIndex()));
    });
    app.get('/', (_request, response) => response.redirect('/dev'));
  },
};

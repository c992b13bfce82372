import { contentSecurityPolicy } from 'helmet';
import { devPanels } from './dev-panels.ts';

/** A phone on the same network loads the pages over plain HTTP, which the default policy upgrades to HTTPS. */
export const devPagePolicy = contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } });

/** Wraps trusted HTML in the header and styles that the dev pages share. */
export function renderDevPage(currentPath: string, bodyHtml: string): string {
  const links = devPanels.map(
    ({ path, title }) => `<a href="${path}" ${path === currentPath ? 'aria-current="page"' : ''}>${title}</a>`,
  );
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Kontor development</title>
        <link rel="icon" href="/dev/assets/logo.svg" />
        <link rel="stylesheet" href="/dev/assets/dev.css" />
      </head>
      <body>
        <header class="page-header">
          <a class="brand" href="/dev"><img src="/dev/assets/logo.svg" alt="" />Kontor <span>Development</span></a>
          <nav>${links.join('')}</nav>
        </header>
        <main>${bodyHtml}</main>
      </body>
    </html>`;
}

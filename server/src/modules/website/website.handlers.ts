import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { type Express, type Request, type Response } from 'express';
import { SERVER_DIRECTORY } from '../../infrastructure/config.ts';
import { createSecretToken } from '../../infrastructure/secret-token.ts';

const BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, 'build/website');
/** The value of `html.cspNonce` in website/vite.config.ts. */
const NONCE_PLACEHOLDER = '__CSP_NONCE__';

// Mantine writes the theme into style elements, which the nonce permits. No inline script runs.
function buildContentSecurityPolicy(styleNonce: string): string {
  return [
    "default-src 'self'",
    `style-src 'self' 'nonce-${styleNonce}'`,
    "img-src 'self' data: blob:",
    "media-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

async function sendIndexPage(_request: Request, response: Response): Promise<void> {
  const html = await readFile(path.join(BUILD_DIRECTORY, 'index.html'), 'utf8');
  const styleNonce = createSecretToken();
  response.set({ 'Content-Security-Policy': buildContentSecurityPolicy(styleNonce), 'Cache-Control': 'no-store' });
  response.type('html').send(html.replaceAll(NONCE_PLACEHOLDER, styleNonce));
}

export function mountWebsite(app: Express): void {
  // Asset names contain a hash of their content.
  app.use('/web/assets', express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }));
  app.use('/web/assets', (_request, response) => response.sendStatus(404));
  app.get('/web/{*pagePath}', sendIndexPage);
  app.get(['/', '/web'], (_request, response) => response.redirect('/web/'));
}

import type { Express } from 'express';
import { z } from 'zod';
import type { Config } from '../../infrastructure/config.ts';
import { parseInput } from '../../infrastructure/http/api-error.ts';
import type { MailContent } from './mail-content.ts';
import { renderMailHtml } from './mail-layout.ts';

const paramsSchema = z.object({ segments: z.array(z.string().regex(/^[\w-]{1,64}$/)).max(4) });

const TEXTS = {
  en: {
    heading: 'Continue in the app',
    paragraph: 'This link opens in the Kontor app.',
    buttonLabel: 'Open Kontor',
    footnote: 'Nothing happening? Open the link on a phone that has Kontor installed.',
  },
  es: {
    heading: 'Continúa en la app',
    paragraph: 'Este enlace se abre en la app de Kontor.',
    buttonLabel: 'Abrir Kontor',
    footnote: '¿No funciona? Abre el enlace en un teléfono que tenga Kontor instalado.',
  },
};

/** Mail clients remove `kontor://` links, so mail links to a page that forwards to `kontor://<appPath>`. */
export function getAppLinkUrl(config: Config, appPath: string): string {
  return `${config.PUBLIC_URL}/open/${appPath}`;
}

export function mountAppLinkHandler(app: Express): void {
  app.get('/open/*segments', (request, response) => {
    const url = `kontor://${parseInput(paramsSchema, request.params).segments.join('/')}`;
    const language = request.acceptsLanguages('en', 'es') === 'es' ? 'es' : 'en';
    const { heading, paragraph, buttonLabel: label, footnote } = TEXTS[language];
    const content: MailContent = {
      subject: heading,
      heading,
      paragraphs: [paragraph],
      button: { label, url },
      footnote,
    };
    response.set('Refresh', `0; url=${url}`).vary('Accept-Language').send(renderMailHtml(content, language));
  });
}

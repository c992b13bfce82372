import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.layer.css';
import '@mantine/dropzone/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { configureApiClient } from './api/api-client.ts';
import { initializeI18n } from './i18n/i18n.ts';
import { translations } from './translations.ts';
import { Website } from './website.tsx';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root".');

const styleNonce = document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce ?? '';
// Mantine's scroll lock, react-remove-scroll, takes its nonce from this global under any bundler.
Object.assign(window, { __webpack_nonce__: styleNonce });

configureApiClient();
await initializeI18n(translations);

createRoot(rootElement).render(
  <StrictMode>
    <Website styleNonce={styleNonce} />
  </StrictMode>,
);

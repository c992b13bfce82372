import { defineConfig } from 'vite';

export default defineConfig({
  base: '/web/',
  logLevel: 'warn',
  // The server replaces this placeholder in every response.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    outDir: '../build/website',
    emptyOutDir: true,
    // The content security policy refuses fonts in data: URLs.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
    // The libraries' "use client" directives concern React Server Components only.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});

import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig([
  {
    input: './openapi.json',
    output: 'widget/generated',
    parser: { filters: { operations: { include: ['/^[A-Z]+ /webchat//'] } } },
    plugins: [
      { name: '@hey-api/client-fetch', throwOnError: true },
      '@hey-api/typescript',
      { name: 'zod', compatibilityVersion: 'mini', responses: false },
      '@hey-api/sdk',
    ],
  },
  {
    input: './openapi.json',
    output: 'widget/socket-events/generated',
    // No operation refers to the socket events, so the filter above drops them as orphans.
    parser: { filters: { schemas: { include: ['/^Visitor.*SocketEvents$/'] }, orphans: true } },
    plugins: ['@hey-api/typescript'],
  },
  {
    input: './openapi.json',
    output: 'website/generated',
    plugins: [
      { name: '@hey-api/client-fetch', throwOnError: true },
      '@hey-api/typescript',
      { name: 'zod', compatibilityVersion: 'mini', requests: false, responses: false },
      '@hey-api/sdk',
    ],
  },
]);

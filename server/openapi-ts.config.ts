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
]);

import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig([
  {
    input: './server/openapi.json',
    output: 'src/infrastructure/api/generated',
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      '@hey-api/typescript',
      { name: 'zod', requests: false },
      { name: '@hey-api/sdk', validator: { response: 'zod' } },
    ],
  },
]);

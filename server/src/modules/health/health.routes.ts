import { z } from 'zod';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { pingDatabase } from './health.repository.ts';

export const getHealthRoute = definePublicRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  response: z.object({ status: z.literal('ok') }),
  handler: async (context) => {
    await pingDatabase(context);
    return { status: 'ok' as const };
  },
});

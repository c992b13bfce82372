import { z } from 'zod';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { assertReady } from './health.service.ts';

const healthSchema = z.object({ status: z.literal('ok') });
const HEALTHY: z.infer<typeof healthSchema> = { status: 'ok' };

/** The readiness check: a load balancer sends no requests to an instance that fails it. */
export const getHealthRoute = definePublicRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  response: healthSchema,
  handler: async (context) => {
    await assertReady(context);
    return HEALTHY;
  },
});

/** Does not query the database, because restarting the process cannot repair a database outage. */
export const getLivenessRoute = definePublicRoute({
  operationId: 'getLiveness',
  method: 'get',
  path: '/health/live',
  response: healthSchema,
  handler: () => Promise.resolve(HEALTHY),
});

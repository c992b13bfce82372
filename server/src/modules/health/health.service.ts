import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { pingDatabase } from './health.repository.ts';

export async function assertReady(runtime: Runtime): Promise<void> {
  if (runtime.shutdownSignal.aborted) throw new ApiError('service_unavailable', 'The instance is shutting down.');
  try {
    await pingDatabase(runtime);
  } catch (error) {
    runtime.logger.warn({ err: error }, 'Readiness check failed');
    throw new ApiError('service_unavailable', 'PostgreSQL is unreachable.');
  }
}

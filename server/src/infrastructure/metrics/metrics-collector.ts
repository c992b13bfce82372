import type { Server } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { getRoutePattern } from '../http/request-logger.ts';
import type { Runtime } from '../runtime.ts';
import { selectJobQueueStats } from './job-queue.repository.ts';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 30];
/** nginx's status for a request whose client left before the response was complete. */
const CLIENT_CLOSED_REQUEST = 499;

function observeRequests(registry: Registry, httpServer: Server): void {
  const histogram = new Histogram({
    name: 'kontor_http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  httpServer.prependListener('request', (request, response) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const status = response.writableEnded ? response.statusCode : CLIENT_CLOSED_REQUEST;
      const labels = { method: request.method, route: getRoutePattern(request) ?? 'other', status };
      histogram.observe(labels, (performance.now() - startTimeMs) / 1000);
    });
  });
}

/** During a database outage the job gauges are absent, and the other metrics are still served. */
async function sampleGauges(runtime: Runtime): Promise<Registry> {
  const registry = new Registry();

  function addGauge(name: string, help: string, value: number): void {
    new Gauge({ name, help, registers: [registry] }).set(value);
  }

  const jobs = await selectJobQueueStats(runtime).catch((error: unknown) => {
    runtime.logger.warn({ err: error }, 'Reading the job queue metrics failed');
    return null;
  });
  addGauge(
    'kontor_socket_connections',
    'Sockets connected to this instance.',
    runtime.socketServer.engine.clientsCount,
  );
  addGauge('kontor_database_up', '1 when PostgreSQL answered during this scrape.', jobs ? 1 : 0);
  if (jobs) {
    addGauge('kontor_jobs_due', 'Due jobs that no worker has taken.', jobs.dueCount);
    addGauge('kontor_jobs_lag_seconds', 'Waiting time of the oldest due job.', jobs.lagSeconds);
    addGauge('kontor_jobs_retrying', 'Jobs that failed and have attempts left.', jobs.retryingCount);
    addGauge('kontor_jobs_failed', 'Jobs that failed their last attempt.', jobs.failedCount);
  }
  return registry;
}

/** Starts observing the instance, and returns the function that renders its metrics in Prometheus's text format. */
export function startMetricsCollector(runtime: Runtime, httpServer: Server): () => Promise<string> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(registry, httpServer);
  return async () => Registry.merge([registry, await sampleGauges(runtime)]).metrics();
}

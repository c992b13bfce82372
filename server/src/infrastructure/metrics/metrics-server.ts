import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import express from 'express';
import { prometheusContentType } from 'prom-client';
import type { Runtime } from '../runtime.ts';
import { startMetricsCollector } from './metrics-collector.ts';

/** Serves the metrics of `apiServer` on a separate port, so that no proxy rule has to hide them. */
export async function startMetricsServer(runtime: Runtime, apiServer: Server, port: number): Promise<Server> {
  const renderMetrics = startMetricsCollector(runtime, apiServer);
  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(prometheusContentType).send(await renderMetrics());
  });

  const metricsServer = createServer(app).listen(port, runtime.config.METRICS_HOST);
  await once(metricsServer, 'listening');
  return metricsServer;
}

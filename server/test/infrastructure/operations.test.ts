import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { replaceDatabaseName } from '../../dev/database-admin.ts';
import { defineJob, enqueueJob } from '../../src/infrastructure/jobs/job.ts';
import { startMetricsCollector } from '../../src/infrastructure/metrics/metrics-collector.ts';
import { startMetricsServer } from '../../src/infrastructure/metrics/metrics-server.ts';
import { assertReady } from '../../src/modules/health/health.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createClient } from '../support/http-client.ts';
import { deletePendingJobs } from '../support/jobs.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

function startInstanceWithoutDatabase() {
  return startSecondInstance({
    DATABASE_URL: replaceDatabaseName(server.runtime.config.DATABASE_URL, 'kontor_missing'),
  });
}

describe('health checks', () => {
  it.each([
    ['/health', 503],
    ['/health/live', 200],
  ])('%s answers %i while the database is unreachable', async (path, expectedStatus) => {
    const { url } = await startInstanceWithoutDatabase();

    expect((await fetch(url + path)).status).toBe(expectedStatus);
  });

  it('reports an instance that is shutting down as not ready', async () => {
    const runtime = { ...server.runtime, shutdownSignal: AbortSignal.abort() };

    await expect(assertReady(runtime)).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});

describe('HSTS', () => {
  it.each(['/health', '/conversations', '/web', '/unknown'])('is sent for %s', async (path) => {
    const response = await createClient().get(path);

    expect(response.headers['strict-transport-security']).toBe('max-age=31536000; includeSubDomains');
  });
});

describe('shutdown', () => {
  it('answers a request in progress on a keep-alive connection before it ends', async () => {
    const instance = await startSecondInstance();
    const agent = new Agent({ keepAlive: true });
    onTestFinished(() => agent.destroy());
    const headers = { 'Content-Type': 'application/json' };
    const request = createRequest(`${instance.url}/auth/login`, { method: 'POST', agent, headers });
    request.write('{"email":"nobody@example.com",');
    await once(instance.httpServer, 'request');

    const shutdown = instance.shutDown();
    await expect.poll(() => instance.httpServer.listening, { timeout: 10_000 }).toBe(false);
    const [response] = await once(request.end('"password":"incorrect"}'), 'response');
    const [body] = await Promise.all([readText(response), shutdown]);

    expect(JSON.parse(body).code).toBe('invalid_credentials');
  });
});

describe('metrics', () => {
  let company;
  let metricsServer;

  async function scrapeMetrics() {
    const { address, family, port } = metricsServer.address();
    const response = await fetch(`http://${family === 'IPv6' ? `[${address}]` : address}:${port}/metrics`);
    return (await response.text()).split('\n');
  }

  function enqueueSampleJob() {
    return runAsSystem(company, (context) => enqueueJob(context, defineJob('test.sample'), {}));
  }

  beforeAll(async () => {
    company = await createTestCompany();
    metricsServer = await startMetricsServer(server.runtime, server.httpServer, 0);
  });

  afterAll(() => void metricsServer.close());

  it('are not served on the public port', async () => {
    expect((await createClient().get('/metrics')).status).toBe(404);
  });

  it('listen on loopback by default', () => {
    expect(['127.0.0.1', '::1']).toContain(metricsServer.address().address);
  });

  it.each([
    ['/tickets/00000000-0000-4000-8000-000000000000', 'method="GET",route="/tickets/:ticketId",status="404"'],
    ['/unknown', 'method="GET",route="other",status="404"'],
  ])('count a request for %s as %s', async (path, expectedLabels) => {
    await company.agent.client.get(path);

    expect((await scrapeMetrics()).join()).toContain(`kontor_http_request_duration_seconds_count{${expectedLabels}}`);
  });

  it('count the connected sockets', async () => {
    await company.agent.connectSocket();

    expect(await scrapeMetrics()).toContain('kontor_socket_connections 1');
  });

  it('report how long a due job has waited', async () => {
    // The queue stamps a job with PostgreSQL's time, which must be the earlier one.
    clock.setTime('2100-01-01T00:00:00.000Z');
    await enqueueSampleJob();

    clock.advanceTime({ seconds: 90 });

    expect(await scrapeMetrics()).toEqual(expect.arrayContaining(['kontor_jobs_due 1', 'kontor_jobs_lag_seconds 90']));
  });

  it('count a job without attempts left as failed', async () => {
    await enqueueSampleJob();

    await sql`select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`.execute(
      server.runtime.database,
    );

    expect(await scrapeMetrics()).toEqual(expect.arrayContaining(['kontor_jobs_due 0', 'kontor_jobs_failed 1']));
  });

  it('count a job that no worker has moved from the outbox', async () => {
    await deletePendingJobs();
    await runAsSystem(company, (context) => enqueueJob(context, defineJob('test.sample'), {}, { isBuffered: true }));

    clock.advanceTime({ seconds: 120 });

    expect(await scrapeMetrics()).toEqual(expect.arrayContaining(['kontor_jobs_due 1', 'kontor_jobs_lag_seconds 120']));
  });

  it('report an unreachable database', async () => {
    const { runtime, httpServer } = await startInstanceWithoutDatabase();
    const renderMetrics = startMetricsCollector(runtime, httpServer);

    expect(await renderMetrics()).toContain('kontor_database_up 0');
  });
});

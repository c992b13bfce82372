const JOB_RETURN_FAILURE_PREFIX = 'Error occurred whilst returning jobs from local queue';

function rethrowOtherRejection(reason: unknown): void {
  if (!(reason instanceof Error && reason.message.startsWith(JOB_RETURN_FAILURE_PREFIX))) throw reason;
}

/**
 * A graphile-worker 0.17 that stops returns its prefetched jobs without handling that query's rejection, so a database
 * outage would end the process. It logs the failure, and the jobs are released when the worker's heartbeat expires.
 */
export function ignoreJobReturnFailures(): void {
  process.off('unhandledRejection', rethrowOtherRejection).on('unhandledRejection', rethrowOtherRejection);
}

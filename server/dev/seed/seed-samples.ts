// Below the pool's size, so that no transaction waits for a connection until it times out.
const CONCURRENCY = 5;

export async function seedSamples<TSample>(
  samples: readonly TSample[],
  seedSample: (sample: TSample) => Promise<unknown>,
): Promise<void> {
  // The workers share one iterator, so each sample goes to one of them.
  const remainingSamples = samples.values();
  async function runWorker(): Promise<void> {
    for (const sample of remainingSamples) await seedSample(sample);
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
}

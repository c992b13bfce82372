const MAX_BYTECODE_SIZE_BYTES = 9_000_000;
const ENTRY_PATH = '/index.ts';
const APP_SOURCE_PATTERN = /^\/(index\.ts$|src\/|assets\/|node_modules\/)/;
const TEST_SOURCE_PATTERN = /^\/src\/.*\.test\.tsx?$/;

interface Bundle {
  sizeBytes: number;
  /** From the source map. A file's path starts with "/", the project root; Metro's virtual modules have none. */
  sources: string[];
}

function isForbiddenSource(source: string): boolean {
  return source.startsWith('/') && (!APP_SOURCE_PATTERN.test(source) || TEST_SOURCE_PATTERN.test(source));
}

export function listBundleViolations({ sizeBytes, sources }: Bundle): string[] {
  const violations = sources.filter(isForbiddenSource).map((source) => `The bundle contains ${source}.`);
  if (!sources.includes(ENTRY_PATH)) violations.push(`The source map does not list ${ENTRY_PATH}.`);
  if (sizeBytes >= MAX_BYTECODE_SIZE_BYTES) {
    violations.push(`The bytecode has ${sizeBytes} bytes, and must have fewer than ${MAX_BYTECODE_SIZE_BYTES}.`);
  }
  return violations;
}

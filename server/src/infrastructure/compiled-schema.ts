import { z } from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiling on first use keeps the cost of several hundred schemas out of an instance's start. */
export function getCompiledSchema(schema: z.ZodType): z.ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

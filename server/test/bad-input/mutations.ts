import fc from 'fast-check';
import { z } from 'zod';
import { BAD_HEADERS, badCursor, badNumber, badText, badTextsByFormat, wrongValue } from './bad-values.ts';

export const REQUEST_PARTS = ['params', 'query', 'body'];

/** Unwraps `schema` to the plain schemas that its input can match. */
function listVariants(schema) {
  if (schema instanceof z.ZodUnion) return schema.options.flatMap(listVariants);
  if (schema instanceof z.ZodIntersection) return [schema.def.left, schema.def.right].flatMap(listVariants);
  if (schema instanceof z.ZodPipe) return listVariants(schema.in);
  return schema.def.innerType ? listVariants(schema.def.innerType) : [schema];
}

function createVariantArbitrary(schema) {
  switch (schema.def.type) {
    case 'string':
      return badTextsByFormat[schema.format] ?? badText;
    case 'number':
      return fc.oneof(badNumber, fc.constantFrom(schema.minValue, schema.maxValue));
    case 'boolean':
      return fc.boolean();
    case 'enum':
      return fc.constantFrom(...schema.options);
    case 'literal':
      return fc.constantFrom(...schema.values);
    case 'array':
      return fc.array(createValueArbitrary(schema.element), { maxLength: 2 });
    case 'record':
      return fc.dictionary(createValueArbitrary(schema.keyType), createValueArbitrary(schema.valueType), {
        maxKeys: 1,
      });
    case 'object':
      return fc.record(
        Object.fromEntries(Object.entries(schema.shape).map(([name, field]) => [name, createValueArbitrary(field)])),
      );
    default:
      return wrongValue;
  }
}

/** Generates bad values that have the type of `schema`, and so can pass validation. */
function createValueArbitrary(schema) {
  return fc.oneof(...listVariants(schema).map(createVariantArbitrary));
}

function listChildSchemas(schema, value) {
  if (schema instanceof z.ZodObject) return Object.entries(schema.shape);
  if (schema instanceof z.ZodRecord) return Object.keys(value).map((key) => [key, schema.valueType]);
  return schema instanceof z.ZodArray ? [[0, schema.element]] : [];
}

/** Lists the fields below `value`, including the optional ones that it omits. */
function listFields(schema, value, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  return listVariants(schema)
    .flatMap((variant) => listChildSchemas(variant, value))
    .flatMap(([key, childSchema]) => {
      const path = [...parentPath, key];
      return [{ path, schema: childSchema }, ...listFields(childSchema, value[key], path)];
    });
}

/** Keeps what the value refers to: an id becomes upper case, and a list repeats its items. */
function distortValue(value) {
  if (Array.isArray(value)) return [...value, ...value, ...value.map(distortValue)];
  return typeof value === 'string' ? value.toUpperCase() : value;
}

function createFieldMutationArbitrary({ path, schema }) {
  const typedValue = path.at(-1) === 'cursor' ? badCursor : createValueArbitrary(schema);
  const replacement = fc.oneof({ arbitrary: typedValue, weight: 3 }, wrongValue).map((value) => () => value);
  const transformValue = fc.oneof({ arbitrary: replacement, weight: 8 }, fc.constant(distortValue));
  return fc.record({ path: fc.constant(path), transformValue });
}

/** Generates `{ path, transformValue }`: a change to one field or header of `request`. */
export function createMutationArbitrary(route, request) {
  const fields = REQUEST_PARTS.filter((part) => route[part]).flatMap((part) =>
    listFields(route[part], request[part] ?? {}, [part]),
  );
  const headerMutation = fc
    .constantFrom(...BAD_HEADERS)
    .map(([name, value]) => ({ path: ['headers', name], transformValue: () => value }));
  return fc.oneof(headerMutation, ...fields.map(createFieldMutationArbitrary));
}

/** Returns a copy of `value` with the mutation applied. */
export function applyMutation(value, { path, transformValue }) {
  if (path.length === 0) return transformValue(value);
  const [key, ...childPath] = path;
  const child = applyMutation(value?.[key], { path: childPath, transformValue });
  return Array.isArray(value) ? value.toSpliced(key, 1, child) : { ...value, [key]: child };
}

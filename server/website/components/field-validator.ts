interface FieldSchema {
  safeParse: (value: unknown) => { success: boolean };
}

/** Makes a `useForm` rule from a field of a generated schema. Like the server, it ignores surrounding whitespace. */
export function createFieldValidator(schema: FieldSchema, errorText: string): (value: unknown) => string | null {
  return (value) => (schema.safeParse(typeof value === 'string' ? value.trim() : value).success ? null : errorText);
}

import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';

export const MAX_IMPORT_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 300;

export const importParamsSchema = z.object({ importId: z.uuid() });

const standardTargetSchema = z
  .enum([
    'ignore',
    'name',
    'firstName',
    'middleName',
    'lastName',
    'org',
    'phone',
    'mobilePhone',
    'workPhone',
    'homePhone',
    'email',
    'addressLabel',
    'tags',
    'stage',
    'owner',
  ])
  .meta({ id: 'ContactImportTarget', description: '`addressLabel` labels the phone or email in the next column.' });

export const importMappingSchema = z
  .object({
    targets: z
      .array(z.union([standardTargetSchema, z.uuid()]))
      .max(MAX_COLUMN_COUNT)
      .meta({ description: 'One per column: a standard target or the id of a custom field.' }),
    dateOrder: z.enum(['unspecified', 'dayFirst', 'monthFirst']),
    decimalSeparator: z.enum(['unspecified', 'point', 'comma']),
  })
  .meta({ id: 'ContactImportMapping', description: 'While a format is unspecified, an ambiguous value is rejected.' });

const outcomeSchema = z.enum(['created', 'updated', 'unchanged', 'rejected']).meta({ id: 'ContactImportOutcome' });

const rejectionSchema = z
  .object({
    reason: z.enum([
      'missing_name',
      'footer_row',
      'text_too_long',
      'invalid_characters',
      'too_many_cells',
      'too_many_values',
      'too_many_new_tags',
      'invalid_phone',
      'invalid_email',
      'invalid_stage',
      'unknown_owner',
      'invalid_choice',
      'invalid_number',
      'ambiguous_number',
      'invalid_date',
      'ambiguous_date',
      'duplicate_row',
      'multiple_matches',
      'shared_phone',
      'contact_deleted',
    ]),
    value: z.string().meta({ description: 'The refused value, if any; for duplicate_row, the earlier row number.' }),
  })
  .meta({ id: 'ContactImportRejection' });

export const contactImportSchema = z
  .object({
    id: z.uuid(),
    fileName: z.string(),
    status: z.enum(['mapping', 'previewing', 'ready', 'importing', 'completed']).meta({ id: 'ContactImportStatus' }),
    rowCount: z.int32(),
    processedRowCount: z.int32(),
    outcomeCounts: z.object({ created: z.int32(), updated: z.int32(), unchanged: z.int32(), rejected: z.int32() }),
    createdBy: z.uuid(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ContactImport' });

const columnSchema = z.object({ header: z.string(), isEmpty: z.boolean() });

export const contactImportDetailSchema = contactImportSchema
  .extend({ mapping: importMappingSchema, columns: z.array(columnSchema.extend({ samples: z.array(z.string()) })) })
  .meta({ id: 'ContactImportDetail' });

export const newContactImportSchema = z.object({ id: z.uuid(), storageKey: z.uuid() }).meta({ id: 'NewContactImport' });

export const importRowSchema = z
  .object({
    id: z.string().meta({ description: 'Unique within the import.' }),
    rowNumber: z.int32(),
    outcome: outcomeSchema.nullable().meta({ description: 'Null before the first preview.' }),
    name: z.string().nullable(),
    address: z.string().nullable().meta({ description: "The row's first email or phone." }),
    rejection: rejectionSchema.nullable(),
    contactId: z.uuid().nullable(),
  })
  .meta({ id: 'ContactImportRow' });

export const importRowQuerySchema = pageQuerySchema.extend({ outcome: outcomeSchema.optional() });

export type StandardTarget = z.infer<typeof standardTargetSchema>;
export type ImportMapping = z.infer<typeof importMappingSchema>;
export type ImportColumn = z.infer<typeof columnSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type ContactImport = z.infer<typeof contactImportSchema>;
export type ContactImportDetail = z.infer<typeof contactImportDetailSchema>;
export type NewContactImport = z.infer<typeof newContactImportSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportRowQuery = z.infer<typeof importRowQuerySchema>;

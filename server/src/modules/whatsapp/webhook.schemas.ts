import { z } from 'zod';

// Every field falls back to a default, so that one malformed value never discards its neighbours.
const optionalTextSchema = z.string().min(1).optional().catch(undefined);
const optionalIdSchema = z.string().min(1).max(500).optional().catch(undefined);
const waIdSchema = z
  .string()
  .regex(/^\d{5,20}$/)
  .optional()
  .catch(undefined);
const unixSecondsSchema = z.coerce
  .number()
  .int()
  .positive()
  .max(2 ** 32)
  .optional()
  .catch(undefined);

/** Keeps the valid items of an array, and treats anything else as empty. */
function createLenientArraySchema<TItem>(itemSchema: z.ZodType<TItem>): z.ZodType<TItem[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

/** The fields that all message types share. The object named after `type` is kept for `parseMessageContent`. */
const webhookMessageSchema = z.looseObject({
  id: optionalIdSchema,
  from: waIdSchema,
  from_user_id: optionalIdSchema,
  timestamp: unixSecondsSchema,
  type: z.string().catch(''),
  context: z
    .object({ id: optionalIdSchema, forwarded: z.boolean().optional(), frequently_forwarded: z.boolean().optional() })
    .optional()
    .catch(undefined),
  referral: z
    .object({ headline: z.string().catch('') })
    .optional()
    .catch(undefined),
  system: z
    .looseObject({ wa_id: waIdSchema, user_id: optionalIdSchema, previous_user_id: optionalIdSchema })
    .optional()
    .catch(undefined),
});

const webhookContactSchema = z.object({
  wa_id: waIdSchema,
  user_id: optionalIdSchema,
  profile: z.object({ name: optionalTextSchema, username: optionalTextSchema }).optional(),
});

const webhookStatusSchema = z.object({
  id: z.string().max(500),
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  timestamp: unixSecondsSchema,
  biz_opaque_callback_data: optionalTextSchema,
  errors: createLenientArraySchema(z.object({ code: z.number() })),
});

const changeValueSchema = z.object({
  metadata: z.object({ phone_number_id: z.string() }),
  contacts: createLenientArraySchema(webhookContactSchema),
  messages: createLenientArraySchema(webhookMessageSchema),
  statuses: createLenientArraySchema(webhookStatusSchema),
});

const changeSchema = z.object({ field: z.literal('messages'), value: changeValueSchema });

export const webhookSchema = z.object({
  entry: createLenientArraySchema(z.object({ changes: createLenientArraySchema(changeSchema) })),
});

export type WebhookMessage = z.infer<typeof webhookMessageSchema>;
export type WebhookContact = z.infer<typeof webhookContactSchema>;
export type WebhookStatus = z.infer<typeof webhookStatusSchema>;
export type ChangeValue = z.infer<typeof changeValueSchema>;

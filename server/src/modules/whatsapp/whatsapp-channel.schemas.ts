import { z } from 'zod';

const graphIdSchema = z.string().regex(/^\d{1,30}$/);

// Printable ASCII only, because the values are sent in HTTP headers.
const secretSchema = z
  .string()
  .trim()
  .regex(/^[!-~]{1,1000}$/);

export const whatsappSettingsSchema = z.object({ phoneNumberId: graphIdSchema, businessAccountId: graphIdSchema });

export const whatsappCredentialsSchema = z.object({
  accessToken: secretSchema,
  appSecret: secretSchema,
  verifyToken: secretSchema,
});

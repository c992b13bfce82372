import { z } from 'zod';
import { nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { credentialsSchema } from '../auth/auth.schemas.ts';
import { newPasswordSchema } from '../passwords/passwords.schemas.ts';

const platformSchema = z.enum(['ios', 'android']);

export const profileChangesSchema = z
  .object({
    name: nameSchema,
    avatarKey: z.uuid().toLowerCase().nullable().meta({ description: 'An uploaded image. Null removes the photo.' }),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export const passwordConfirmationSchema = z.object({ password: credentialsSchema.shape.password });

export const passwordChangeSchema = z
  .object({ currentPassword: credentialsSchema.shape.password, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export const deviceDescriptionSchema = z.object({
  name: nameSchema.nullable(),
  platform: platformSchema,
  language: z.enum(['en', 'es']).meta({ description: "Becomes the language of the account's mail." }),
});

export const signedInDeviceSchema = z
  .object({
    id: z.uuid().meta({ description: "The session's id." }),
    name: z.string().nullable(),
    platform: platformSchema.nullable().meta({ description: 'Null for the website.' }),
    companyName: z.string().nullable(),
    lastActiveAt: timestampSchema.meta({ description: 'When the session last refreshed its tokens.' }),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SignedInDevice' });

export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

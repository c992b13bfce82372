import { z } from 'zod';

export const digestSettingsSchema = z.object({ isEnabled: z.boolean() }).meta({ id: 'DigestSettings' });

export type DigestSettings = z.infer<typeof digestSettingsSchema>;

import { z } from 'zod';

const originSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .max(300)
  .overwrite((url) => new URL(url).origin);

export const webchatSettingsSchema = z.object({
  greeting: z.string().trim().min(1).max(200).optional().meta({ description: "Replaces the widget's own greeting." }),
  color: z
    .string()
    .regex(/^#[0-9a-fA-F]{6}$/)
    .optional(),
  allowedOrigins: z.array(originSchema).max(50).optional().meta({ description: 'Absent or empty allows every site.' }),
});

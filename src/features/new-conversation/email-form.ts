import { t } from 'i18next';
import { z } from 'zod';
import { emailHeaderValuesSchema } from '@/domains/email/email-headers-form';
import { zNewReply } from '@/infrastructure/api/generated/zod.gen';

const MAX_BODY_LENGTH = Number(zNewReply.shape.body.maxLength);

export const emailValuesSchema = emailHeaderValuesSchema.extend({
  body: z
    .string()
    .trim()
    .min(1, { error: () => t('newConversation.missingBody') })
    .max(MAX_BODY_LENGTH, {
      error: ({ input }) => t('messaging.tooLong', { maxLength: MAX_BODY_LENGTH, length: input?.length ?? 0 }),
    }),
});

export type EmailValues = z.infer<typeof emailValuesSchema>;

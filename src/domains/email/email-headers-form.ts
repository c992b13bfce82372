import { t } from 'i18next';
import { z } from 'zod';
import type { EmailHeaders } from '@/infrastructure/api/generated';
import { zEmailHeaders } from '@/infrastructure/api/generated/zod.gen';

export const MAX_SUBJECT_LENGTH = zEmailHeaders.shape.subject.maxLength ?? undefined;

/** The headers as the agent types them. */
export interface EmailHeaderValues {
  subject: string;
  cc: string;
}

function parseAddressList(text: string): string[] {
  return [...new Set(text.toLowerCase().split(/[\s,;]+/))].filter(Boolean);
}

function getCcError(text: string): string | undefined {
  const addresses = parseAddressList(text);
  const issue = zEmailHeaders.shape.cc.safeParse(addresses).error?.issues[0];
  if (!issue) return undefined;
  return issue.code === 'too_big' && issue.origin === 'array'
    ? t('email.tooManyCc', { maxCount: Number(issue.maximum) })
    : t('email.invalidCc', { address: addresses[Number(issue.path[0])] ?? text });
}

export const emailHeaderValuesSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, { error: () => t('email.missingSubject') }),
  cc: z.string().refine((text) => !getCcError(text), { error: ({ input }) => getCcError(String(input)) }),
});

export function convertToEmailHeaders({ subject, cc }: EmailHeaderValues): EmailHeaders {
  return { subject, cc: parseAddressList(cc) };
}

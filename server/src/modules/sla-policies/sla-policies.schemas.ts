import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

const MAX_TARGET_MINUTES = 30 * minutesInDay;

export const ticketPrioritySchema = z.enum(['low', 'normal', 'high', 'urgent']).meta({ id: 'TicketPriority' });

const targetMinutesSchema = z.int32().min(1).max(MAX_TARGET_MINUTES);

const slaPolicySchema = z
  .object({ firstResponseTargetMinutes: targetMinutesSchema, resolutionTargetMinutes: targetMinutesSchema })
  .refine((policy) => policy.firstResponseTargetMinutes <= policy.resolutionTargetMinutes, {
    path: ['resolutionTargetMinutes'],
    error: 'expected at least firstResponseTargetMinutes',
  })
  .meta({ id: 'SlaPolicy', description: 'In minutes of business time.' });

export const slaPoliciesSchema = z
  .object({ low: slaPolicySchema, normal: slaPolicySchema, high: slaPolicySchema, urgent: slaPolicySchema })
  .meta({ id: 'SlaPolicies' });

export type SlaPolicy = z.infer<typeof slaPolicySchema>;
export type SlaPolicies = z.infer<typeof slaPoliciesSchema>;

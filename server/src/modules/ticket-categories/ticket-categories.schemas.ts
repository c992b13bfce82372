import { z } from 'zod';

export const ticketCategoryParamsSchema = z.object({ categoryId: z.uuid() });

const categoryIconSchema = z
  .enum(['laptop', 'hammer', 'business', 'people', 'card', 'cube', 'car', 'shield', 'megaphone', 'help-circle'])
  .meta({ id: 'TicketCategoryIcon' });

export const ticketCategoryValuesSchema = z
  .object({
    name: z.string().trim().min(1).max(40),
    icon: categoryIconSchema,
    descriptionHint: z.string().trim().max(200).meta({ description: 'Tells the raiser what to describe.' }),
    defaultAssigneeId: z.uuid().nullable(),
  })
  .meta({ id: 'TicketCategoryValues' });

export const ticketCategorySchema = ticketCategoryValuesSchema.extend({ id: z.uuid() }).meta({ id: 'TicketCategory' });

export const ticketCategoryListSchema = z.object({ items: z.array(ticketCategorySchema) });

export type TicketCategory = z.infer<typeof ticketCategorySchema>;
export type TicketCategoryValues = z.infer<typeof ticketCategoryValuesSchema>;

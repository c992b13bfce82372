import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { getDraft, saveDraft } from '@/domains/messaging/drafts.store';
import { zTicketPriority } from '@/infrastructure/api/generated/zod.gen';

export const ticketDraftSchema = z.object({
  /** Stored with the draft, so that sending it again after a restart creates no second ticket. */
  id: z.uuid(),
  title: z.string(),
  categoryId: z.string(),
  priority: zTicketPriority,
  description: z.string(),
  excerpt: z.string(),
  sharedStorageKeys: z.array(z.string()),
});

export type TicketDraft = z.infer<typeof ticketDraftSchema>;

function createEmptyDraft(): TicketDraft {
  return {
    id: randomUUID(),
    title: '',
    categoryId: '',
    priority: 'normal',
    description: '',
    excerpt: '',
    sharedStorageKeys: [],
  };
}

export function loadTicketDraft(draftKey: string, defaultValues?: Partial<TicketDraft>): TicketDraft {
  const storedDraft = ticketDraftSchema.safeParse(JSON.parse(getDraft(draftKey) || 'null')).data;
  return storedDraft ?? { ...createEmptyDraft(), ...defaultValues };
}

export function saveTicketDraft(draftKey: string, draft: TicketDraft): void {
  saveDraft(draftKey, JSON.stringify(draft));
}

export function deleteTicketDraft(draftKey: string): void {
  saveDraft(draftKey, '');
}

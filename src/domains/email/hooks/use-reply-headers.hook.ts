import { useEffect } from 'react';
import { saveDraft, useDraft } from '@/domains/messaging/drafts.store';
import {
  type Conversation,
  type EmailHeaders,
  type EmailReplyDefaults,
  getEmailReplyDefaults,
} from '@/infrastructure/api/generated';
import { zEmailHeaders, zEmailReplyDefaults } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

export interface ReplyHeaders {
  to: string;
  headers: EmailHeaders;
  saveHeaders: (headers: EmailHeaders) => void;
}

function createReplyDefaultsQuery(conversationId: string): Query<EmailReplyDefaults> {
  return {
    key: `email-defaults:${conversationId}`,
    dependsOn: [{ resource: 'conversation', id: conversationId }],
    fetchData: () => getEmailReplyDefaults({ path: { conversationId } }),
    persistSchema: zEmailReplyDefaults,
  };
}

/** Once a reply with a new subject is stored, the defaults continue it with "Re:". */
function isAppliedEdit(editedHeaders: EmailHeaders, defaults: EmailHeaders): boolean {
  const { subject, cc } = editedHeaders;
  return [subject, `Re: ${subject}`].includes(defaults.subject) && cc.join() === defaults.cc.join();
}

/** Returns the headers of the next reply; undefined on another channel, and until they have loaded. */
export function useReplyHeaders({ id, channel }: Pick<Conversation, 'id' | 'channel'>): ReplyHeaders | undefined {
  const { data: defaults } = useQuery(createReplyDefaultsQuery(id), { isEnabled: channel === 'email' });
  const draftKey = `email-headers:${id}`;
  const draft = useDraft(draftKey);
  const editedHeaders = zEmailHeaders.safeParse(draft && JSON.parse(draft)).data;

  // An edit outlives its reply until the server has it; otherwise a removed Cc would return for the next queued reply.
  const isDraftRedundant = Boolean(editedHeaders && defaults && isAppliedEdit(editedHeaders, defaults));
  useEffect(() => {
    if (isDraftRedundant) saveDraft(draftKey, '');
  }, [isDraftRedundant, draftKey]);

  if (!defaults) return undefined;
  const { to, ...defaultHeaders } = defaults;
  return {
    to,
    headers: editedHeaders ?? defaultHeaders,
    saveHeaders: (headers) => saveDraft(draftKey, JSON.stringify(headers)),
  };
}

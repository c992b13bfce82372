import type { ReactElement } from 'react';
import { Avatar } from '@/components/display/avatar';
import type { ChatThreadIdentity } from '@/infrastructure/api/generated';
import { getThreadTitle } from '../chat-format';
import { MemberAvatar } from './member-avatar';

export function ThreadAvatar({ thread, size }: { thread: ChatThreadIdentity; size?: number }): ReactElement {
  const name = getThreadTitle(thread);
  if (thread.peer) return <MemberAvatar id={thread.peer.id} name={name} size={size} />;
  return <Avatar id={thread.id} name={name} icon="people" size={size} />;
}

import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context.ts';
import { type ChannelRow, insertChannel } from './channels.repository.ts';

/** The widget key is public: it appears in the HTML of the company's site. */
export function createWebchatChannel(context: Context, name: string): Promise<ChannelRow> {
  return insertChannel(context, { type: 'webchat', name, widgetKey: randomUUID() });
}

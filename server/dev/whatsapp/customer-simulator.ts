import { randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import { sql } from 'kysely';
import { requireRecord } from '../../src/infrastructure/http/api-error.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import { parseTemplate, renderTemplate } from '../../src/modules/whatsapp/template-format.ts';
import type { AcceptedMessage } from './fake-cloud-api.ts';
import { buildWebhookBody, postSignedWebhook } from './fake-webhook.ts';
import { SAMPLE_TEMPLATES } from './sample-templates.data.ts';

interface Chat {
  phoneNumberId: string;
  waId: string;
}

interface ChatEntry extends Chat {
  id: string;
  isFromCustomer: boolean;
  text: string;
  mediaId?: string;
  isRead?: boolean;
}

function getDisplayedText({ text, template, image, video, document }: AcceptedMessage['payload']): string {
  if (!template) return text?.body ?? (image ?? video ?? document)?.caption ?? '';
  const definition = parseTemplate(
    SAMPLE_TEMPLATES.find(({ name, language }) => name === template.name && language === template.language.code),
  );
  const values = template.components.flatMap(({ parameters }) => parameters.map((parameter) => parameter.text));
  return definition ? renderTemplate(definition, values) : template.name;
}

/** Keeps what each customer's phone would show, and reports the customer's actions to the real webhook. */
export class CustomerSimulator {
  readonly #runtime: Runtime;
  readonly #entries: ChatEntry[] = [];

  constructor(runtime: Runtime) {
    this.#runtime = runtime;
  }

  /** `message` holds the webhook's `type` and the object named after it; `text` is what the phone shows. */
  async sendMessage(
    chat: Chat,
    { name, text, message }: { name: string; text: string; message: object },
  ): Promise<void> {
    const id = `wamid.${randomUUID()}`;
    await this.#postChange(chat, {
      contacts: [{ wa_id: chat.waId, profile: { name } }],
      messages: [{ ...message, id, from: chat.waId, timestamp: this.#getTimestamp() }],
    });
    this.#entries.push({ ...chat, id, text, isFromCustomer: true });
  }

  async receiveMessage({ id, phoneNumberId, payload }: AcceptedMessage): Promise<void> {
    const chat = { phoneNumberId, waId: payload.to?.slice(1) ?? '' };
    const { biz_opaque_callback_data, image, video, audio, document } = payload;
    await this.#postChange(chat, {
      statuses: [{ id, status: 'delivered', timestamp: this.#getTimestamp(), biz_opaque_callback_data }],
    });
    const mediaId = (image ?? video ?? audio ?? document)?.id;
    this.#entries.push({ ...chat, id, mediaId, text: getDisplayedText(payload), isFromCustomer: false });
  }

  /** Returns the chat, and reports its unread replies as read. */
  async readChat(chat: Chat): Promise<ChatEntry[]> {
    const entries = this.#entries.filter(
      (entry) => entry.phoneNumberId === chat.phoneNumberId && entry.waId === chat.waId,
    );
    for (const entry of entries.filter(({ isFromCustomer, isRead }) => !isFromCustomer && !isRead)) {
      entry.isRead = true;
      await this.#postChange(chat, { statuses: [{ id: entry.id, status: 'read', timestamp: this.#getTimestamp() }] });
    }
    return entries;
  }

  #getTimestamp(): string {
    return String(getUnixTime(this.#runtime.clock.now()));
  }

  async #postChange({ phoneNumberId }: Chat, value: object): Promise<void> {
    const { database, config } = this.#runtime;
    const channel = await database
      .selectFrom('channels')
      .select('id')
      .where(sql`settings ->> 'phoneNumberId'`, '=', phoneNumberId)
      .executeTakeFirst();
    const body = buildWebhookBody(phoneNumberId, value);
    const response = await postSignedWebhook(config.PUBLIC_URL, requireRecord(channel, 'Channel').id, body);
    if (!response.ok) throw new Error(`The webhook returned status ${response.status}.`);
  }
}

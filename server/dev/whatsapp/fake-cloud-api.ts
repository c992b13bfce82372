import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { buffer } from 'node:stream/consumers';
import express, { type Response as HttpResponse, type Router } from 'express';
import { simpleParser } from 'mailparser';
import { z } from 'zod';
import { FAKE_CREDENTIALS } from './fake-webhook.ts';
import { SAMPLE_TEMPLATES } from './sample-templates.data.ts';

const INVALID_PARAMETER_CODE = 100;
const INVALID_TOKEN_CODE = 190;
// Small, so that the client has to follow the cursor.
const TEMPLATE_PAGE_SIZE = 3;

const mediaSchema = z.strictObject({ id: z.string() });
const captionedMediaSchema = mediaSchema.extend({ caption: z.string().max(1024).optional() });

const templateSchema = z.strictObject({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z.array(z.looseObject({ parameters: z.array(z.looseObject({ text: z.string() })) })),
});

const payloadSchema = z
  .strictObject({
    to: z.string().regex(/^\+\d+$/),
    recipient: z.string(),
    context: z.object({ message_id: z.string() }),
    biz_opaque_callback_data: z.string(),
    text: z.strictObject({ body: z.string().min(1).max(4096), preview_url: z.boolean().optional() }),
    image: captionedMediaSchema,
    video: captionedMediaSchema,
    audio: mediaSchema,
    document: captionedMediaSchema.extend({ filename: z.string().optional() }),
    template: templateSchema,
  })
  .partial()
  .extend({
    messaging_product: z.literal('whatsapp'),
    recipient_type: z.literal('individual'),
    type: z.enum(['text', 'image', 'video', 'audio', 'document', 'template']),
  })
  .refine((payload) => payload[payload.type] !== undefined && (payload.to ?? payload.recipient) !== undefined);

export interface AcceptedMessage {
  id: string;
  phoneNumberId: string;
  payload: z.infer<typeof payloadSchema>;
}

function sendError(response: HttpResponse, status: number, code: number): void {
  response.status(status).json({ error: { code, message: `Error ${code} from the fake Cloud API.` } });
}

/** An in-memory stand-in for the Cloud API endpoints that Kontor calls, written from Meta's documentation. */
export class FakeCloudApi extends EventEmitter<{ message: [AcceptedMessage] }> {
  readonly router: Router = express.Router();
  readonly mediaById = new Map<string, Blob>();

  constructor() {
    super();
    this.router.use((request, response, next) => {
      if (request.get('authorization') === `Bearer ${FAKE_CREDENTIALS.accessToken}`) next();
      else sendError(response, 401, INVALID_TOKEN_CODE);
    });
    this.#mountMessageRoute();
    this.#mountMediaRoutes();
    this.#mountAccountRoutes();
  }

  /** Returns the media id. */
  addMedia(media: Blob): string {
    const id = `media-${randomUUID()}`;
    this.mediaById.set(id, media);
    return id;
  }

  #mountMessageRoute(): void {
    this.router.post('/:phoneNumberId/messages', express.json(), (request, response) => {
      const payload = payloadSchema.safeParse(request.body).data;
      if (!payload) return sendError(response, 400, INVALID_PARAMETER_CODE);

      const id = `wamid.${randomUUID()}`;
      this.emit('message', { id, phoneNumberId: request.params.phoneNumberId, payload });
      response.json({ messaging_product: 'whatsapp', messages: [{ id }] });
    });
  }

  #mountMediaRoutes(): void {
    this.router.post('/:phoneNumberId/media', async (request, response) => {
      // A multipart form is a MIME body, so the mail parser reads it once it has its header.
      const header = Buffer.from(`Content-Type: ${request.get('content-type') ?? ''}\r\n\r\n`);
      const { attachments } = await simpleParser(Buffer.concat([header, await buffer(request)]));
      const file = attachments.find(({ filename }) => filename);
      if (file)
        response.json({ id: this.addMedia(new Blob([new Uint8Array(file.content)], { type: file.contentType })) });
      else sendError(response, 400, INVALID_PARAMETER_CODE);
    });

    this.router.get('/media-:suffix', async (request, response) => {
      const id = `media-${request.params.suffix}`;
      const media = this.mediaById.get(id);
      if (!media) return sendError(response, 400, INVALID_PARAMETER_CODE);

      const url = `http://${request.host}${request.baseUrl}/${id}?download=true`;
      if (request.query.download) response.type(media.type).send(Buffer.from(await media.arrayBuffer()));
      else response.json({ id, url, mime_type: media.type, file_size: media.size });
    });
  }

  #mountAccountRoutes(): void {
    this.router.get('/:businessAccountId/message_templates', (request, response) => {
      const startIndex = Number(request.query.after ?? 0);
      const endIndex = startIndex + TEMPLATE_PAGE_SIZE;
      const next = endIndex < SAMPLE_TEMPLATES.length ? `${request.path}?after=${endIndex}` : undefined;
      response.json({
        data: SAMPLE_TEMPLATES.slice(startIndex, endIndex),
        paging: { cursors: { before: String(startIndex), after: String(endIndex) }, next },
      });
    });
    this.router.post('/:businessAccountId/subscribed_apps', (_request, response) => {
      response.json({ success: true });
    });
    this.router.get('/:phoneNumberId', (request, response) => {
      response.json({ id: request.params.phoneNumberId });
    });
  }
}

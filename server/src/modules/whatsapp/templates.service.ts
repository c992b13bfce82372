import { differenceInMinutes } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { reportChannelError } from '../channels/channel-health.service.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { getChannelRow } from '../channels/channels.service.ts';
import type { MessageDetails } from '../channels/message-details.schemas.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { fetchApprovedTemplates } from './cloud-api.ts';
import { getCloudApiAccount } from './cloud-api-request.ts';
import { parseTemplate, renderTemplate } from './template-format.ts';
import { findTemplateList, upsertTemplateList } from './templates.repository.ts';
import type { Template, TemplateSelection } from './whatsapp.schemas.ts';

const CACHE_LIFETIME_MINUTES = 5;

interface ReplyContent {
  body: string;
  details?: MessageDetails;
}

export async function refreshTemplates(context: Context, channel: ChannelRow): Promise<Template[]> {
  const sources = await fetchApprovedTemplates(await getCloudApiAccount(context.config, channel));
  const templates = sources.flatMap((source) => parseTemplate(source) ?? []);
  await upsertTemplateList(context, channel.id, templates);
  return templates;
}

/** Falls back to the stored list while Meta cannot be reached. */
export async function listTemplates(context: Context, channelId: string): Promise<Template[]> {
  const channel = await getChannelRow(context, channelId);
  if (channel.type !== 'whatsapp') throw new ApiError('not_found', 'WhatsApp channel not found.');
  if (channel.disconnectedAt) throw new ApiError('channel_disconnected', 'The channel is disconnected.');

  const storedList = await findTemplateList(context, channelId);
  if (storedList && differenceInMinutes(context.clock.now(), storedList.fetchedAt) < CACHE_LIFETIME_MINUTES) {
    return storedList.templates;
  }
  try {
    return await refreshTemplates(context, channel);
  } catch (error) {
    await reportChannelError(context, channelId, error);
    if (storedList) return storedList.templates;
    throw new ApiError('whatsapp_unavailable', 'The Cloud API did not return the templates.');
  }
}

async function buildTemplateReply(
  context: Context,
  channelId: string,
  { name, language, values }: TemplateSelection,
): Promise<ReplyContent> {
  const storedList = await findTemplateList(context, channelId);
  const template = storedList?.templates.find(
    (candidate) => candidate.name === name && candidate.language === language,
  );
  if (template?.variables.length !== values.length) {
    throw new ApiError(
      'whatsapp_template_invalid',
      `The channel has no approved template "${name}" in "${language}" with ${values.length} variables.`,
    );
  }

  const parameters = template.variables.map((variable, index) => ({ ...variable, value: values[index] ?? '' }));
  return {
    body: renderTemplate(template, values),
    details: { whatsapp: { content: { type: 'template', name, language, parameters } } },
  };
}

/** Renders a reply's template, and marks other WhatsApp text as such. Other channels' replies are unchanged. */
export async function resolveReplyContent(
  context: Context,
  { channel, channelId }: ConversationRow,
  { body, details, template }: ReplyContent & { template?: TemplateSelection },
): Promise<ReplyContent> {
  if (template) return buildTemplateReply(context, channelId, template);
  return { body, details: channel === 'whatsapp' ? { whatsapp: { content: { type: 'text' } } } : details };
}

import { ApiError } from '../../infrastructure/http/api-error.ts';
import { webchatSettingsSchema } from './webchat-settings.schemas.ts';

/** Keeps other sites from embedding the widget. Browsers send `origin` with every cross-origin request. */
export function assertOriginAllowed(channelSettings: unknown, origin: string | undefined): void {
  const { allowedOrigins = [] } = webchatSettingsSchema.parse(channelSettings);
  if (origin === undefined || allowedOrigins.length === 0 || allowedOrigins.includes(origin)) return;
  throw new ApiError('forbidden', "The request's origin is not in the channel's allowedOrigins.");
}

import { z } from 'zod';

export const deliveryFailureReasonSchema = z
  .enum([
    'unconfirmed',
    'service_unavailable',
    'channel_broken',
    'channel_disconnected',
    'recipient_unreachable',
    'recipient_opted_out',
    'mailbox_full',
    'message_too_large',
    'attachment_rejected',
    'window_closed',
    'template_rejected',
    'withheld',
    'rejected',
  ])
  .meta({ id: 'DeliveryFailureReason' });

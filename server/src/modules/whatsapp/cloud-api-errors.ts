import type { ChannelFault, DeliveryFailureReason } from '../../infrastructure/database/schema.generated.ts';
import { ChannelFaultError, MessageRefusedError, TemporaryChannelError } from '../channels/channel-errors.ts';

const RATE_LIMIT_CODES = [4, 80007, 130429, 131056];
const OUTAGE_CODES = [2, 131000, 131016, 131057, 133004];

const FAULT_BY_CODE: Partial<Record<number, ChannelFault>> = {
  0: 'credentials_rejected',
  190: 'credentials_rejected',
  368: 'account_restricted',
  131031: 'account_restricted',
  131042: 'payment_required',
  131048: 'account_restricted',
};

const REASON_BY_CODE: Partial<Record<number, DeliveryFailureReason>> = {
  131026: 'recipient_unreachable',
  131047: 'window_closed',
  131049: 'withheld',
  131050: 'recipient_opted_out',
  131052: 'attachment_rejected',
  131053: 'attachment_rejected',
  131062: 'recipient_unreachable',
  132000: 'template_rejected',
  132001: 'template_rejected',
  132012: 'template_rejected',
  132015: 'template_rejected',
  132016: 'template_rejected',
};

/** Meta uses the same codes in an HTTP response and in a later `failed` status. */
export function convertErrorCode(code: number): Error {
  if (RATE_LIMIT_CODES.includes(code) || OUTAGE_CODES.includes(code)) {
    return new TemporaryChannelError(`The Cloud API returned error ${code}.`);
  }
  const fault = FAULT_BY_CODE[code];
  return fault ? new ChannelFaultError(fault) : new MessageRefusedError(REASON_BY_CODE[code] ?? 'rejected');
}

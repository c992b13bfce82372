import type { ChannelFault, DeliveryFailureReason } from '../../infrastructure/database/schema.generated.ts';

/** The service certainly did not take the message, and may take it later. */
export class TemporaryChannelError extends Error {}

/** The service gave no answer at all, as opposed to a temporary refusal. */
export class HostUnreachableError extends TemporaryChannelError {}

/** The service refused this message, and would refuse it again. */
export class MessageRefusedError extends Error {
  readonly reason: DeliveryFailureReason;

  constructor(reason: DeliveryFailureReason) {
    super(`The message was refused: ${reason}.`);
    this.reason = reason;
  }
}

/** The channel does not work until an admin repairs it. */
export class ChannelFaultError extends Error {
  readonly fault: ChannelFault;

  constructor(fault: ChannelFault) {
    super(`The channel is broken: ${fault}.`);
    this.fault = fault;
  }
}

import type { CurrentCall } from '@/domains/calls/current-call.store';

export function hasEndedNormally({ outcome }: CurrentCall): boolean {
  return outcome === 'completed' || outcome === 'cancelled';
}

export function canCallAgain(call: CurrentCall): boolean {
  return !hasEndedNormally(call) && call.outcome !== 'removed';
}

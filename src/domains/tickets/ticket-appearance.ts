import type { IconName } from '@/components/display/icon';
import type { TicketPriority, TicketStatus } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<TicketStatus, Appearance> = {
  new: { icon: 'sparkles-outline', tone: 'primary' },
  in_progress: { icon: 'play-circle-outline', tone: 'teal' },
  waiting: { icon: 'pause-circle-outline', tone: 'violet' },
  resolved: { icon: 'checkmark-circle-outline', tone: 'success' },
  closed: { icon: 'lock-closed-outline', tone: 'neutral' },
};

export const PRIORITY_APPEARANCE: Record<TicketPriority, Appearance> = {
  low: { icon: 'arrow-down', tone: 'neutral' },
  normal: { icon: 'remove', tone: 'neutral' },
  high: { icon: 'arrow-up', tone: 'warning' },
  urgent: { icon: 'flame', tone: 'danger' },
};

import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { formatEventTimes } from '@/domains/calendar/event-times';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { type CalendarEntry, isWholeDayEntry } from '../calendar-entries';

interface EntryDisplay {
  title: string;
  /** "11:00–11:30 · Showroom" */
  details: string;
  accessibilityLabel: string;
  openEntry: () => void;
}

export function useEntryDisplay(entry: CalendarEntry, day: Date): EntryDisplay {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();

  function formatHours(): string {
    if (entry.kind === 'follow_up') return formatters.formatTime(entry.start);
    if (isWholeDayEntry(entry, day)) return t('calendar.allDay');
    if (entry.start < day) return t('calendar.until', { time: formatters.formatTime(entry.end) });
    // A range of clock times would understate an entry that lasts a day or more.
    if (entry.end >= addDays(entry.start, 1)) return t('calendar.from', { time: formatters.formatTime(entry.start) });
    return formatEventTimes(entry, formatters).hours;
  }

  function openEntry(): void {
    if (entry.kind === 'event') navigation.navigate('Event', { eventId: entry.id });
    if (entry.kind === 'follow_up') navigation.navigate('Conversation', { conversationId: entry.id });
  }

  const title = t(`calendar.entryTitles.${entry.kind}`, { name: entry.name });
  const details = [formatHours(), entry.location].filter(Boolean).join(' · ');
  return {
    title,
    details,
    accessibilityLabel: `${title}, ${formatters.formatWeekdayDate(day)}, ${details}`,
    openEntry,
  };
}

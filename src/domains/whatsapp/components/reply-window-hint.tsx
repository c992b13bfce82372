import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { ComposerHint } from '@/domains/messaging/components/composer-hint';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';

export function ReplyWindowHint({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(endsAt);
  const textKey = isSameDay(endsAt, useCurrentTime()) ? 'whatsapp.window.endsToday' : 'whatsapp.window.endsTomorrow';
  return <ComposerHint icon="logo-whatsapp" text={t(textKey, { time })} />;
}

import type { ReactElement } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { toggleId } from '@/components/lists/toggle-id';
import { Banner } from '@/components/states/banner';
import type { HandoverItem, HandoverOffer } from '@/infrastructure/api/generated';
import { formatDuration } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import type { HandoverFormValues } from '../hooks/use-handover-form.hook';

interface ConversationsFieldProps {
  control: Control<HandoverFormValues>;
  offer: HandoverOffer;
}

export function ConversationsField({ control, offer }: ConversationsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const now = useCurrentTime();
  const { field, fieldState } = useController({ control, name: 'keptIds' });
  const { value: keptIds, onChange } = field;

  function describeItem({ reason, time }: HandoverItem): string {
    if (reason === 'follow_up') return t('handover.followUp', { day: formatDay(time), time: formatTime(time) });
    return t('handover.waiting', { duration: formatDuration(Math.max(differenceInMinutes(now, time), 1)) });
  }

  return (
    <Section title={t('handover.conversations')}>
      <FieldError message={fieldState.error?.message} />
      {offer.hasMoreItems && <Banner icon="information-circle-outline" message={t('handover.moreItems')} isRounded />}
      <Card hasDividers>
        {offer.items.map((item) => (
          <ListRow
            key={item.conversationId}
            title={item.contactName}
            subtitle={describeItem(item)}
            leading={<Avatar id={item.contactId} name={item.contactName} size={40} />}
            isChecked={!keptIds.includes(item.conversationId)}
            onPress={() => onChange(toggleId(keptIds, item.conversationId))}
          />
        ))}
      </Card>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '@/components/date-time/date-time-sheet';
import type { IconName } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { FOLLOW_UP_PRESETS, type FollowUpPreset, formatFollowUpTime, getPresetTime } from '../follow-up-times';

const PRESET_ICONS: Record<FollowUpPreset, IconName> = {
  inOneHour: 'time-outline',
  tomorrow: 'sunny-outline',
  nextWeek: 'briefcase-outline',
};

export type FollowUpTime = FollowUpPreset | Date;

export function resolveFollowUpTime(time: FollowUpTime, now: Date): Date {
  return time instanceof Date ? time : getPresetTime(time, now);
}

interface FollowUpTimeOptionsProps {
  selectedTime: FollowUpTime;
  onSelect: (time: FollowUpTime) => void;
}

export function FollowUpTimeOptions({ selectedTime, onSelect }: FollowUpTimeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentTime();
  const { openSheet, controlProps } = useSheet();
  const isCustomTime = selectedTime instanceof Date;

  return (
    <>
      <Card hasDividers>
        {FOLLOW_UP_PRESETS.map((preset) => (
          <ListRow
            key={preset}
            icon={PRESET_ICONS[preset]}
            title={t(`followUps.presets.${preset}`)}
            value={formatFollowUpTime(getPresetTime(preset, now), formatters)}
            isSelected={preset === selectedTime}
            onPress={() => {
              playSelectionHaptic();
              onSelect(preset);
            }}
          />
        ))}
        <ListRow
          icon="calendar-outline"
          title={t('followUps.pickTime')}
          subtitle={isCustomTime ? formatFollowUpTime(selectedTime, formatters) : undefined}
          isSelected={isCustomTime}
          hasChevron={!isCustomTime}
          onPress={openSheet}
        />
      </Card>
      <DateTimeSheet
        {...controlProps}
        title={t('followUps.pickTime')}
        initialValue={isCustomTime ? selectedTime : getPresetTime('inOneHour', now)}
        minDate={now}
        isFutureRequired
        onSelect={onSelect}
      />
    </>
  );
}

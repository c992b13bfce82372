import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';

const TARGET_OPTIONS = [5, 10, 15, 30, 60, 120, 240, 480, 1440].map((minutes) => ({
  value: String(minutes),
  label: formatHoursAndMinutes(minutes),
}));

interface ReplyTargetSectionProps {
  targetMinutes: number;
  onChange: (targetMinutes: number) => void;
}

export function ReplyTargetSection({ targetMinutes, onChange }: ReplyTargetSectionProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, controlProps } = useSheet();

  return (
    <Section title={t('businessHours.replyTarget')}>
      <Card hasDividers>
        <ListRow
          title={t('businessHours.replyWithin')}
          value={formatHoursAndMinutes(targetMinutes)}
          leading={<IconTile icon="stopwatch" tone="warning" size={30} />}
          hasChevron
          onPress={openSheet}
        />
      </Card>
      <AppText variant="caption" color="textMuted">
        {t('businessHours.replyTargetHint')}
      </AppText>
      <OptionSheet
        {...controlProps}
        title={t('businessHours.replyWithin')}
        options={TARGET_OPTIONS}
        selectedValue={String(targetMinutes)}
        onSelect={(minutes) => onChange(Number(minutes))}
      />
    </Section>
  );
}

import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { FieldError } from '@/components/forms/field-error';
import { Section } from '@/components/layout/section';
import { Banner } from '@/components/states/banner';
import { MemberOptions } from '@/domains/members/components/member-options';
import type { HandoverFormValues } from '../hooks/use-handover-form.hook';

interface ColleagueFieldProps {
  control: Control<HandoverFormValues>;
  colleagueIds: string[];
}

export function ColleagueField({ control, colleagueIds }: ColleagueFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  const { value: assigneeId, onChange } = field;

  if (colleagueIds.length === 0) {
    return <Banner icon="people-outline" tone="warning" message={t('handover.noColleagues')} isRounded />;
  }
  return (
    <Section title={t('handover.colleague')}>
      <FieldError message={fieldState.error?.message} />
      <MemberOptions
        isEligible={({ id }) => colleagueIds.includes(id)}
        getRowProps={({ id }) => ({ isSelected: id === assigneeId, onPress: () => onChange(id) })}
      />
      <AppText variant="caption" color="textMuted">
        {t('handover.colleagueHint')}
      </AppText>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { businessHoursQuery } from '../business-hours.service';
import { HolidaysSection } from '../components/holidays-section';
import { ReplyTargetSection } from '../components/reply-target-section';
import { WeeklyHoursSection } from '../components/weekly-hours-section';
import { useBusinessHoursForm } from '../hooks/use-business-hours-form.hook';

export function BusinessHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(businessHoursQuery);
  const { changes, changeHours, intervalsError, canSave, isSaving, submitForm } = useBusinessHoursForm(query.data);

  const skeleton = (
    <ScrollContent>
      <RowCardSkeleton rowCount={1} />
      <RowCardSkeleton rowCount={7} />
    </ScrollContent>
  );
  const saveButton = (
    <Button label={t('common.save')} isDisabled={!canSave} isLoading={isSaving} onPress={submitForm} />
  );

  return (
    <Screen header={<DetailHeader title={t('businessHours.title')} />} footer={query.data && saveButton}>
      <QueryView query={query} skeleton={skeleton} errorTitle={t('businessHours.loadError')}>
        {(savedHours) => {
          const hours = { ...savedHours, ...changes };
          return (
            <>
              <ConnectionBanner query={query} />
              <ScrollContent>
                <ReplyTargetSection
                  targetMinutes={hours.replyTargetMinutes}
                  onChange={(replyTargetMinutes) => changeHours({ replyTargetMinutes })}
                />
                <WeeklyHoursSection hours={hours} errorMessage={intervalsError} onChange={changeHours} />
                <HolidaysSection holidays={hours.holidays} onChange={(holidays) => changeHours({ holidays })} />
              </ScrollContent>
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

import { type ReactElement, useState, useTransition } from 'react';
import { addWeeks } from 'date-fns/addWeeks';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { AppText } from '@/components/display/app-text';
import { FieldError } from '@/components/forms/field-error';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { toggleId } from '@/components/lists/toggle-id';
import { MemberChecklist } from '@/domains/members/components/member-checklist';
import { membersQuery } from '@/domains/members/members.service';
import { teamsQuery } from '@/domains/members/teams.service';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { CourseAssignment } from '@/infrastructure/api/generated';
import { getErrorText } from '@/infrastructure/api/request-error';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';
import { listAssigneeIds, selectAssignees } from '../team/assignees';
import { DueDateField } from '../team/due-date-field';
import { saveAssignment } from '../team/team-progress.service';

function createDefaultAssignment(): CourseAssignment {
  return { memberIds: [], teamIds: [], dueDate: formatIsoDate(addWeeks(new Date(), 2)) };
}

export function CourseAssignmentScreen({ route, navigation }: ScreenProps<'CourseAssignment'>): ReactElement {
  const { t } = useTranslation();
  const members = useQuery(membersQuery).data ?? [];
  const teams = useQuery(teamsQuery).data ?? [];
  const [assignment, setAssignment] = useState(createDefaultAssignment);
  const [errorText, setErrorText] = useState<string>();
  const [isSaving, startSaving] = useTransition();
  const assigneeIds = listAssigneeIds(members, assignment);
  const count = assigneeIds.length;
  const { allowExit } = useDiscardGuard(count > 0);

  function changeAssignment(changes: Partial<CourseAssignment>): void {
    setAssignment({ ...assignment, ...changes });
    setErrorText(undefined);
  }

  async function submitAssignment(): Promise<void> {
    if (count === 0) return setErrorText(t('learning.assignment.selectionRequired'));
    try {
      await saveAssignment(route.params.courseId, assignment);
      allowExit();
      navigation.goBack();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('learning.assignment.title')} />}
      footer={
        <>
          <FieldError message={errorText} />
          <Button
            label={count > 0 ? t('learning.assignment.submitCount', { count }) : t('learning.assignment.submit')}
            isLoading={isSaving}
            onPress={() => startSaving(submitAssignment)}
          />
        </>
      }
    >
      <ScrollContent>
        <DueDateField dueDate={assignment.dueDate} onChange={(dueDate) => changeAssignment({ dueDate })} />
        {teams.length > 0 && (
          <Section title={t('learning.assignment.teams')}>
            <ChipGroup>
              {teams.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selectionRole="checkbox"
                  isSelected={assignment.teamIds.includes(id)}
                  onPress={() => changeAssignment({ teamIds: toggleId(assignment.teamIds, id) })}
                />
              ))}
            </ChipGroup>
          </Section>
        )}
        <Section title={t('learning.progress.people')}>
          <AppText variant="bodySmall" color="textMuted">
            {t('learning.assignment.hint')}
          </AppText>
          <MemberChecklist
            selectedIds={assigneeIds}
            onChange={(memberIds) => changeAssignment(selectAssignees(members, assignment.teamIds, memberIds))}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

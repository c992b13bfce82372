import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { toggleId } from '@/components/lists/toggle-id';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { MemberChecklist } from '@/domains/members/components/member-checklist';
import { membersQuery } from '@/domains/members/members.service';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useStyles } from './attendees-field.styles';
import type { EventFormValues } from './event-form-values';

export function AttendeesField({ control }: { control: Control<EventFormValues> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { member } = useProfile();
  const { field, fieldState } = useController({ control, name: 'attendeeIds' });
  const { value: attendeeIds, onChange } = field;
  const { openSheet, closeSheet, controlProps } = useSheet();
  const attendees = useQuery(membersQuery).data?.filter(({ id }) => attendeeIds.includes(id));

  return (
    <Column gap="sm">
      <AppText variant="bodySmall" weight="semibold">
        {t('calendar.form.attendees')}
      </AppText>
      <Card hasDividers>
        <ListRow
          title={t('calendar.form.invite')}
          leading={<IconTile icon="person-add" size={36} />}
          hasChevron
          onPress={openSheet}
        />
        {attendees?.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Avatar id={id} name={name} size={36} />}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  variant="muted"
                  icon="close"
                  label={t('calendar.form.removeAttendee', { name })}
                  onPress={() => onChange(toggleId(attendeeIds, id))}
                />
              </View>
            }
          />
        ))}
      </Card>
      <FieldError message={fieldState.error?.message} />
      <AppText variant="caption" color="textMuted">
        {t('calendar.form.attendeesHint')}
      </AppText>
      <Sheet {...controlProps}>
        <Row>
          <AppText variant="title" role="heading" isFlexible>
            {t('calendar.form.invite')}
          </AppText>
          <Button variant="secondary" label={t('common.done')} onPress={closeSheet} />
        </Row>
        <MemberChecklist selectedIds={attendeeIds} excludedIds={[member.id]} onChange={onChange} />
      </Sheet>
    </Column>
  );
}

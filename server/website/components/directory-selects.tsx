import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../api/api-error.ts';
import { membersQuery, teamsQuery } from '../api/directory.queries.ts';

type SelectProps = Omit<MultiSelectProps, 'data'>;

interface RecordSelectProps extends SelectProps {
  records: { id: string; name: string }[] | undefined;
  loadError: unknown;
}

function RecordSelect({ records, loadError, value, error, ...props }: RecordSelectProps): ReactElement {
  const { t } = useTranslation();

  return (
    <MultiSelect
      searchable
      hidePickedOptions
      nothingFoundMessage={t('common.noResults.title')}
      disabled={!records}
      {...props}
      data={records?.map(({ id, name }) => ({ value: id, label: name }))}
      // Without its options, the field would show the selected ids.
      value={records ? value : []}
      error={!records && loadError ? getErrorText(loadError) : error}
    />
  );
}

export function TeamsSelect(props: SelectProps): ReactElement {
  const { data, error } = useQuery(teamsQuery);
  return <RecordSelect {...props} records={data} loadError={error} />;
}

/** Offers the active members, and keeps any others that are already selected. */
export function MembersSelect(props: SelectProps): ReactElement {
  const { data, error } = useQuery(membersQuery);
  const members = data?.filter(({ id, status }) => status === 'active' || props.value?.includes(id));
  return <RecordSelect {...props} records={members} loadError={error} />;
}

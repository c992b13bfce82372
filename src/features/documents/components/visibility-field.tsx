import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { toggleId } from '@/components/lists/toggle-id';
import { Banner } from '@/components/states/banner';
import { teamsQuery } from '@/domains/members/teams.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

interface VisibilityFieldProps {
  /** Empty means everyone. */
  teamIds: string[];
  onChange: (teamIds: string[]) => void;
}

export function VisibilityField({ teamIds, onChange }: VisibilityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: teams, error, refetch } = useQuery(teamsQuery);

  return (
    <Column gap="xs">
      <AppText variant="bodySmall" weight="semibold">
        {t('documents.upload.visibility')}
      </AppText>
      <ChipGroup>
        <Chip
          icon="people"
          label={t('documents.upload.everyone')}
          selectionRole="checkbox"
          isSelected={teamIds.length === 0}
          onPress={() => onChange([])}
        />
        {teams?.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selectionRole="checkbox"
            isSelected={teamIds.includes(id)}
            onPress={() => onChange(toggleId(teamIds, id))}
          />
        ))}
      </ChipGroup>
      {!teams && error && (
        <Banner
          isRounded
          icon="alert-circle-outline"
          tone="warning"
          message={t('documents.upload.teamsError')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {t('documents.upload.visibilityHint')}
      </AppText>
    </Column>
  );
}

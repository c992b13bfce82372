import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamsSelect } from '../../components/directory-selects.tsx';

interface VisibilityFieldProps {
  teamIds: string[];
  isReadOnly: boolean;
  onChange: (teamIds: string[]) => void;
}

export function VisibilityField({ teamIds, isReadOnly, onChange }: VisibilityFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TeamsSelect
      label={t('documents.visibility.label')}
      description={t('documents.visibility.hint')}
      placeholder={teamIds.length === 0 ? t('documents.visibility.everyone') : undefined}
      value={teamIds}
      readOnly={isReadOnly}
      onChange={onChange}
    />
  );
}

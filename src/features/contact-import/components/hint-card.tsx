import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';

const HINT_APPEARANCE = {
  columns: { icon: 'grid', tone: 'violet' },
  preview: { icon: 'eye', tone: 'teal' },
  duplicates: { icon: 'git-merge', tone: 'success' },
  fields: { icon: 'list', tone: 'violet' },
  roundTrip: { icon: 'repeat', tone: 'teal' },
  privacy: { icon: 'lock-closed', tone: 'warning' },
} as const;

export function HintCard({ hints }: { hints: (keyof typeof HINT_APPEARANCE)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card hasDividers>
      {hints.map((hint) => (
        <ListRow
          key={hint}
          leading={<IconTile {...HINT_APPEARANCE[hint]} />}
          title={t(`contactImport.hints.${hint}.title`)}
          subtitle={t(`contactImport.hints.${hint}.message`)}
        />
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import type { AutomationCatalogueEntry } from '@/infrastructure/api/generated';
import { type CatalogueProps, getAppearance } from '../catalogue';
import { localizeText, useTextContext } from '../texts/text-context';

interface EntryPickerProps extends CatalogueProps {
  entries: AutomationCatalogueEntry[];
  onSelect: (entry: AutomationCatalogueEntry) => void;
}

/** Lists `entries` under the kind of record that each is about. */
export function EntryPicker({ catalogue, entries, onSelect }: EntryPickerProps): ReactElement[] {
  const context = useTextContext(catalogue);
  const groups = catalogue.subjectTypes
    .map(({ type, label }) => ({ type, label, groupEntries: entries.filter(({ recordType }) => recordType === type) }))
    .filter(({ groupEntries }) => groupEntries.length > 0);

  return groups.map(({ type, label, groupEntries }) => (
    <Section key={type} title={localizeText(context, label)}>
      <Card hasDividers>
        {groupEntries.map((entry) => (
          <ListRow
            key={entry.type}
            leading={<IconTile {...getAppearance(entry)} size={32} />}
            title={localizeText(context, entry.label)}
            onPress={() => onSelect(entry)}
          />
        ))}
      </Card>
    </Section>
  ));
}

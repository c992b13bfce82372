import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { tagsQuery } from '@/domains/tags/tags.service';
import type { Tag } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { SettingsListScreen } from '../components/settings-list-screen';
import { TagForm } from '../components/tag-form';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(tagsQuery);
  const sheet = useSheet();
  const [editedTag, setEditedTag] = useState<Tag>();

  function openForm(tag?: Tag): void {
    setEditedTag(tag);
    sheet.openSheet();
  }

  return (
    <>
      <SettingsListScreen
        subject="tags"
        icon="pricetags"
        query={query}
        onAdd={openForm}
        renderRow={(tag) => (
          <ListRow
            key={tag.id}
            title={tag.name}
            leading={<IconTile icon="pricetag" tone={tag.tone} size={32} />}
            hasChevron
            onPress={() => openForm(tag)}
          />
        )}
      />
      <Sheet {...sheet.controlProps} title={t(editedTag ? 'contactSettings.tags.edit' : 'contactSettings.tags.new')}>
        <TagForm key={editedTag?.id} tag={editedTag} onDone={sheet.closeSheet} />
      </Sheet>
    </>
  );
}

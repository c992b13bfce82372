import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { SearchField } from '@/components/forms/search-field';
import { toggleId } from '@/components/lists/toggle-id';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { hasRole } from '@/domains/members/member-roles';
import { useProfile } from '@/domains/session/session.store';
import type { Tag } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { tagsQuery } from '../tags.service';
import { NewTagForm } from './new-tag-form';
import { TagOptions } from './tag-options';

interface TagPickerProps {
  selectedTagIds: string[];
  /** Called once, with the whole selection, when the member confirms it. */
  onSave: (tagIds: string[]) => void;
  /** Saves as soon as one tag is pressed. Pressing the selected tag saves an empty selection. */
  isSingleChoice?: boolean;
  /** Set it to false in a filter. */
  canCreate?: boolean;
}

function TagPicker({ selectedTagIds, onSave, isSingleChoice, canCreate = true }: TagPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(tagsQuery);
  const { member } = useProfile();
  const [tagIds, setTagIds] = useState(selectedTagIds);
  const [searchText, setSearchText] = useState('');

  const tags = query.data ?? [];
  const typedName = searchText.trim();
  const matchingTags = tags.filter(({ name }) => matchesSearchText(name, typedName));
  const isCreationAllowed = canCreate && hasRole(member, 'agent');
  const isNewName = typedName !== '' && !tags.some(({ name }) => name.toLowerCase() === typedName.toLowerCase());
  // Saving at this point would drop the typed name.
  const isOnlyCreating = isCreationAllowed && isNewName && matchingTags.length === 0;

  function toggleTag({ id }: Tag): void {
    playSelectionHaptic();
    if (isSingleChoice) onSave(tagIds.includes(id) ? [] : [id]);
    else setTagIds((ids) => toggleId(ids, id));
    setSearchText('');
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />} errorTitle={t('tags.loadError')}>
      {() => (
        <>
          <SearchField
            placeholder={t(isCreationAllowed ? 'tags.searchOrCreate' : 'tags.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {matchingTags.length > 0 ? (
            <TagOptions tags={matchingTags} selectedTagIds={tagIds} onToggle={toggleTag} />
          ) : (
            <AppText color="textMuted" isCentered>
              {t(tags.length === 0 ? 'tags.empty' : 'tags.noMatches')}
            </AppText>
          )}
          {isCreationAllowed && isNewName && <NewTagForm name={typedName} onCreated={toggleTag} />}
          {!isSingleChoice && !isOnlyCreating && <Button label={t('common.save')} onPress={() => onSave(tagIds)} />}
        </>
      )}
    </QueryView>
  );
}

export function TagPickerSheet({
  isOpen,
  onClose,
  onSave,
  ...pickerProps
}: SheetControlProps & TagPickerProps): ReactElement {
  const { t } = useTranslation();

  function handleSave(tagIds: string[]): void {
    onClose();
    onSave(tagIds);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('tags.title')}>
      <TagPicker {...pickerProps} onSave={handleSave} />
    </Sheet>
  );
}

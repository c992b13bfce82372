import { type ReactElement, useState } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/chip-row';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { SearchField } from '@/components/forms/search-field';
import { Column } from '@/components/layout/stack';
import { toggleId } from '@/components/lists/toggle-id';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { useColleagues } from '@/domains/chat/chat-targets';
import { MemberAvatar } from '@/domains/chat/components/member-avatar';
import { getFirstName } from '@/domains/members/first-name';
import { NoResults } from '@/domains/search/components/no-results';
import type { Member } from '@/infrastructure/api/generated';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { useStyles } from './member-selector.styles';

// FlashList's default keeps the visible rows still, which would hide the first matches of a new search.
const SHOW_FIRST_MATCHES = { disabled: true };

function MemberOption({
  member,
  isSelected,
  onPress,
}: {
  member: Member;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={member.name}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <MemberAvatar id={member.id} name={member.name} size={44} />
      <Column isFlexible>
        <AppText variant="heading" numberOfLines={1}>
          {member.name}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t(`members.roles.${member.role}`)}
        </AppText>
      </Column>
      <Icon name={isSelected ? 'checkbox' : 'square-outline'} color={isSelected ? 'primary' : 'textMuted'} />
    </Touchable>
  );
}

interface MemberSelectorProps {
  selectedIds: string[];
  /** Members who are not offered. */
  excludedIds?: string[];
  /** Shown until someone is selected. */
  hint: string;
  onChange: (selectedIds: string[]) => void;
}

/** Fills a screen with a searchable list of colleagues, of whom several can be selected. */
export function MemberSelector({ selectedIds, excludedIds = [], hint, onChange }: MemberSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useColleagues();
  const [searchText, setSearchText] = useState('');
  const candidates = (query.data ?? []).filter(({ id }) => !excludedIds.includes(id));
  const selectedMembers = candidates.filter(({ id }) => selectedIds.includes(id));

  function toggleMember(memberId: string): void {
    playSelectionHaptic();
    setSearchText('');
    onChange(toggleId(selectedIds, memberId));
  }

  if (query.data && candidates.length === 0) {
    return (
      <EmptyState
        icon="people"
        title={t('chat.newChat.noColleagues.title')}
        message={t('chat.newChat.noColleagues.message')}
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('members.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <View style={styles.selection}>
        {selectedMembers.length > 0 ? (
          <ChipRow>
            {selectedMembers.map(({ id, name }) => (
              <Chip
                key={id}
                icon="close"
                label={getFirstName(name)}
                accessibilityLabel={t('chat.newChat.deselect', { name })}
                onPress={() => toggleMember(id)}
              />
            ))}
          </ChipRow>
        ) : (
          <AppText variant="bodySmall" color="textMuted" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      <QueryView query={query} skeleton={<ListSkeleton hasPills={false} />} errorTitle={t('members.loadError')}>
        {() => (
          <>
            <ConnectionBanner query={query} />
            <FlashList
              data={candidates.filter(({ name }) => matchesSearchText(name, searchText))}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={SHOW_FIRST_MATCHES}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              ListEmptyComponent={<NoResults term={searchText} />}
              renderItem={({ item }) => (
                <MemberOption
                  member={item}
                  isSelected={selectedIds.includes(item.id)}
                  onPress={() => toggleMember(item.id)}
                />
              )}
            />
          </>
        )}
      </QueryView>
    </>
  );
}

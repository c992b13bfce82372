import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { Column } from '@/components/layout/stack';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useStyles } from './suggestion-list.styles';

export interface Suggestion {
  id: string;
  leading: ReactElement;
  title: string;
  subtitle: string;
  onSelect: () => void;
}

function SuggestionRow({ leading, title, subtitle, onSelect }: Suggestion): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable feedback="highlight" onPress={handlePress} style={styles.row}>
      {leading}
      <Column isFlexible>
        <AppText weight="semibold" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
          {collapseWhitespace(subtitle)}
        </AppText>
      </Column>
    </Touchable>
  );
}

function SuggestionDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Completions above a composer's input. Choosing one leaves the keyboard open. */
export function SuggestionList({ suggestions }: { suggestions: Suggestion[] }): ReactElement | null {
  const styles = useStyles();
  if (suggestions.length === 0) return null;
  return (
    <FlatList
      data={suggestions}
      renderItem={({ item }) => <SuggestionRow {...item} />}
      ItemSeparatorComponent={SuggestionDivider}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    />
  );
}

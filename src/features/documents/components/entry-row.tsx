import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Icon, type IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Column, Row } from '@/components/layout/stack';
import type { Tone } from '@/styles/theme';
import { ICON_SIZE, useStyles } from './entry-row.styles';

interface EntryRowProps {
  icon: IconName;
  tone: Tone;
  name: string;
  details: string;
  searchTerm?: string;
  onPress: () => void;
  /** A row without a button shows a chevron. */
  button?: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;
}

export function EntryRow({ icon, tone, name, details, searchTerm, onPress, button }: EntryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row gap="xs" style={styles.row}>
        <Touchable onPress={() => onPress()} style={styles.link}>
          <IconTile icon={icon} tone={tone} size={ICON_SIZE} />
          <Column isFlexible>
            <HighlightedText text={name} searchTerm={searchTerm} weight="semibold" numberOfLines={2} />
            <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
              {details}
            </AppText>
          </Column>
          {!button && (
            <View style={styles.chevron}>
              <Icon name="chevron-forward" size={17} />
            </View>
          )}
        </Touchable>
        {button && <IconButton variant="muted" {...button} />}
      </Row>
      <View style={styles.divider} />
    </>
  );
}

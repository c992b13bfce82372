import type { ReactElement } from 'react';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { hasRole } from '@/domains/members/member-roles';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { MoreTile } from '../more-tiles';
import { useStyles } from './tile-grid.styles';

function Tile({ route, titleKey, icon, tone }: MoreTile): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <View style={styles.cell}>
      <Card onPress={() => navigation.dispatch(CommonActions.navigate(route))} style={styles.tile}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="bodySmall" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {t(titleKey)}
        </AppText>
      </Card>
    </View>
  );
}

/** Shows the tiles that the member's role allows, and no section when there are none. */
export function TileGrid({ title, tiles }: { title: string; tiles: MoreTile[] }): ReactElement | null {
  const styles = useStyles();
  const { member } = useProfile();
  const visibleTiles = tiles.filter(({ minimumRole }) => hasRole(member, minimumRole));
  if (visibleTiles.length === 0) return null;

  return (
    <Section title={title}>
      <View style={styles.grid}>
        {visibleTiles.map((tile) => (
          <Tile key={tile.route} {...tile} />
        ))}
      </View>
    </Section>
  );
}

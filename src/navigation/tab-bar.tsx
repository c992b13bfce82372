import type { ReactElement } from 'react';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { CountBadge } from '@/components/display/count-badge';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useStyles } from './tab-bar.styles';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title: label = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const count = Number(tabBarBadge);

        function handlePress(): void {
          playSelectionHaptic();
          // A press on the selected tab scrolls its list to the top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.withUnreadCount', { label, count }) : label}
            onPress={handlePress}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused: isSelected, color: '', size: 0 })}
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
            <View style={styles.badge}>
              <CountBadge count={count} color="badge" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

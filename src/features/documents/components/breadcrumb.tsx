import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import type { StackParams } from '@/domains/routes/route-params';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { DocumentDirectory } from '@/infrastructure/api/generated';
import { useStyles } from './breadcrumb.styles';

export function Breadcrumb({ ancestors, name }: Pick<DocumentDirectory, 'ancestors' | 'name'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const scrollViewRef = useRef<ScrollView>(null);

  // After a deep link, the ancestor's screen is not on the stack.
  function openAncestor(directoryId: string | undefined, directoryName: string): void {
    const { routes, index: currentIndex } = navigation.getState();
    const ancestorIndex = routes.findLastIndex(
      (route) => route.name === 'Documents' && (route.params as StackParams['Documents'])?.directoryId === directoryId,
    );
    if (ancestorIndex === -1) navigation.replace('Documents', { directoryId, directoryName });
    else navigation.pop(currentIndex - ancestorIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {[{ id: undefined, name: t('documents.title') }, ...ancestors].map((ancestor) => (
        <Touchable
          key={ancestor.id ?? 'root'}
          role="link"
          onPress={() => openAncestor(ancestor.id, ancestor.name)}
          style={styles.link}
        >
          <AppText variant="bodySmall" weight="semibold" color="primary">
            {ancestor.name}
          </AppText>
          <Icon name="chevron-forward" size={15} />
        </Touchable>
      ))}
      <AppText variant="bodySmall">{name}</AppText>
    </ScrollView>
  );
}

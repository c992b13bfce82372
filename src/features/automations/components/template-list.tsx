import type { ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { Icon } from '@/components/display/icon';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { CatalogueProps } from '../catalogue';
import { useTextContext } from '../texts/text-context';
import { CardSlot } from './card-list';
import { RuleCard } from './rule-card';

export function TemplateList({ catalogue }: CatalogueProps): ReactElement {
  const { language } = useTextContext(catalogue);
  const navigation = useAppNavigation();
  return (
    <FlashList
      data={catalogue.templates}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { key, rule } }) => (
        <CardSlot>
          <RuleCard
            catalogue={catalogue}
            rule={rule[language]}
            trailing={<Icon name="chevron-forward" size={17} />}
            onPress={() => navigation.navigate('AutomationEditor', { templateKey: key })}
          />
        </CardSlot>
      )}
    />
  );
}

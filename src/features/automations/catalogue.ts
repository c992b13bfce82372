import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '@/components/display/icon';
import type {
  AutomationCatalogue,
  AutomationCatalogueEntry,
  AutomationField,
  AutomationOption,
  AutomationRule,
  AutomationSubjectType,
} from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';

export type SectionName = 'triggers' | 'conditions' | 'actions';

export interface CatalogueProps {
  catalogue: AutomationCatalogue;
}

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

/** A condition on a deleted custom field has no entry. */
export function findEntry(
  catalogue: AutomationCatalogue,
  sectionName: SectionName,
  type: string | undefined,
): AutomationCatalogueEntry | undefined {
  return catalogue[sectionName].find((entry) => entry.type === type);
}

export function findSubjectType(
  catalogue: AutomationCatalogue,
  triggerType: string | undefined,
): AutomationSubjectType | undefined {
  const trigger = findEntry(catalogue, 'triggers', triggerType);
  return catalogue.subjectTypes.find(({ type }) => type === trigger?.recordType);
}

export function listOptions(
  catalogue: AutomationCatalogue,
  { options = [], source }: Pick<AutomationField, 'options' | 'source'>,
): AutomationOption[] {
  return [...options, ...(catalogue.optionSources.find(({ name }) => name === source)?.options ?? [])];
}

function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

export function getAppearance(entry: { icon: string; tone: Tone } | undefined): Appearance {
  return { icon: entry && isIconName(entry.icon) ? entry.icon : 'flash', tone: entry?.tone ?? 'neutral' };
}

/** A rule keeps its template's icon for as long as it keeps the template's trigger. */
export function getRuleAppearance(
  catalogue: AutomationCatalogue,
  { templateKey, trigger }: Pick<AutomationRule, 'templateKey' | 'trigger'>,
): Appearance {
  const template = catalogue.templates.find(
    ({ key, rule }) => key === templateKey && rule.en.trigger.type === trigger.type,
  );
  return getAppearance(template ?? findEntry(catalogue, 'triggers', trigger.type));
}

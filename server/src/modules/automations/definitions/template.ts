import type { Condition, LocalizedText, Params, Rule, Step } from '../automations.schemas.ts';
import type { Tone } from '../catalogue.schemas.ts';

interface TemplateStep {
  type: string;
  /** A param that names one of the company's records is left out, and the editor asks for it. */
  params?: Params;
  textParams?: Record<string, LocalizedText>;
}

export interface TemplateDefinition {
  key: string;
  icon: string;
  tone: Tone;
  /** A new company gets this template as a rule that is off, so no param may be left out. */
  isPreinstalled?: boolean;
  name: LocalizedText;
  trigger: TemplateStep;
  conditions?: Condition[];
  actions: TemplateStep[];
}

export function buildTemplateRule(template: TemplateDefinition, language: keyof LocalizedText): Rule {
  function buildStep({ type, params, textParams = {} }: TemplateStep): Step {
    const texts = Object.entries(textParams).map(([name, text]) => [name, text[language]] as const);
    return { type, params: { ...params, ...Object.fromEntries(texts) } };
  }

  return {
    name: template.name[language],
    templateKey: template.key,
    trigger: buildStep(template.trigger),
    matchMode: 'all',
    conditions: template.conditions ?? [],
    actions: template.actions.map(buildStep),
  };
}

import type { Context } from '../../../infrastructure/context.ts';
import type { Params, Problem } from '../automations.schemas.ts';
import type { Fields } from '../definitions/field.ts';
import type { SourceOption } from '../definitions/registry.ts';
import { convertToTexts } from './value-texts.ts';

/** Lists the params that refer to a record which is deleted or cannot be used. */
export type ProblemFinder = (context: Context, fields: Fields, params: Partial<Params>) => Promise<Problem[]>;

/** The finder reads each option source at most once. */
export function createProblemFinder(): ProblemFinder {
  const optionsBySource = new Map<string, SourceOption[]>();

  return async (context, fields, params) => {
    const problems: Problem[] = [];
    for (const [name, { descriptor }] of Object.entries(fields)) {
      const source = context.automationRegistry.optionSources.find((candidate) => candidate.name === descriptor.source);
      const fixedValues = descriptor.options?.map(({ value }) => value) ?? [];
      const references = convertToTexts(params[name]).filter((value) => !fixedValues.includes(value));
      if (!source || references.length === 0) continue;

      const options = optionsBySource.get(source.name) ?? (await source.listOptions(context));
      optionsBySource.set(source.name, options);
      for (const reference of references) {
        const option = options.find(({ value }) => value === reference);
        const explanation = option ? option.problem : { text: source.deletionText };
        if (explanation) problems.push({ reference, explanation });
      }
    }
    return problems;
  };
}

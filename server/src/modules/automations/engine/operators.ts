import type { Condition, Operator } from '../automations.schemas.ts';
import type { ActualValue } from '../runs.schemas.ts';
import { convertToTexts } from './value-texts.ts';

type Predicate = (actualValues: string[], expectedValues: string[]) => boolean;
type Comparison = (actual: string, expected: string) => boolean;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').trim().toLowerCase();
}

function matchAnyPair(compareValues: Comparison): Predicate {
  return (actualValues, expectedValues) =>
    actualValues.some((actual) => expectedValues.some((expected) => compareValues(actual, expected)));
}

/** The expected text matches as a whole, or by any of its comma-separated alternatives. */
function matchAnyText(compareTexts: Comparison): Predicate {
  return (actualValues, expectedValues) => {
    const alternatives = expectedValues.flatMap((text) => [text, ...text.split(',')]).map(normalizeText);
    return matchAnyPair(compareTexts)(actualValues.map(normalizeText), alternatives.filter(Boolean));
  };
}

function negatePredicate(predicate: Predicate): Predicate {
  return (actualValues, expectedValues) => !predicate(actualValues, expectedValues);
}

const hasAnyValue = matchAnyPair((actual, expected) => actual === expected);
const containsText = matchAnyText((actual, expected) => actual.includes(expected));
const equalsText = matchAnyText((actual, expected) => actual === expected);

const PREDICATES: Record<Operator, Predicate> = {
  is: hasAnyValue,
  is_not: negatePredicate(hasAnyValue),
  has_any: hasAnyValue,
  has_all: (actualValues, expectedValues) => expectedValues.every((expected) => actualValues.includes(expected)),
  has_none: negatePredicate(hasAnyValue),
  contains: containsText,
  not_contains: negatePredicate(containsText),
  equals: equalsText,
  not_equals: negatePredicate(equalsText),
  starts_with: matchAnyText((actual, expected) => actual.startsWith(expected)),
  at_least: matchAnyPair((actual, expected) => Number(actual) >= Number(expected)),
  at_most: matchAnyPair((actual, expected) => Number(actual) <= Number(expected)),
  // ISO dates sort as text.
  before: matchAnyPair((actual, expected) => actual < expected),
  after: matchAnyPair((actual, expected) => actual > expected),
  is_set: (actualValues) => actualValues.length > 0,
  is_not_set: (actualValues) => actualValues.length === 0,
};

export function matchesCondition({ operator, value }: Condition, actualValue: ActualValue): boolean {
  return PREDICATES[operator](convertToTexts(actualValue), convertToTexts(value));
}

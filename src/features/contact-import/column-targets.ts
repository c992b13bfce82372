import type { ContactImportTarget } from '@/infrastructure/api/generated';

const ADDRESS_TARGETS: ContactImportTarget[] = ['phone', 'mobilePhone', 'workPhone', 'homePhone', 'email'];
const NAME_PART_TARGETS: ContactImportTarget[] = ['firstName', 'middleName', 'lastName'];

const REPEATABLE_TARGETS = new Set<string>([
  ...ADDRESS_TARGETS,
  ...NAME_PART_TARGETS,
  'addressLabel',
  'tags',
  'ignore',
]);
const IDENTIFYING_TARGETS = new Set<string>([...ADDRESS_TARGETS, ...NAME_PART_TARGETS, 'name', 'org']);

/** A target that holds one value moves from the column that had it. */
export function assignTarget(targets: string[], columnIndex: number, newTarget: string): string[] {
  return targets.map((target, index) => {
    if (index === columnIndex) return newTarget;
    return target === newTarget && !REPEATABLE_TARGETS.has(target) ? 'ignore' : target;
  });
}

export function hasIdentifyingTarget(targets: string[]): boolean {
  return targets.some((target) => IDENTIFYING_TARGETS.has(target));
}

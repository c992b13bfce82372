import { z } from 'zod';
import { moveItem } from '@/components/lists/list-order';
import {
  type Automation,
  type AutomationCatalogue,
  type AutomationChanges,
  type AutomationDryRunResult,
  type AutomationRun,
  type AutomationRunStatus,
  createAutomation,
  deleteAutomation,
  dryRunAutomation,
  getAutomationCatalogue,
  getAutomationRun,
  listAutomationRuns,
  listAutomations,
  type NewAutomation,
  replaceAutomationRule,
  retryAutomationRun,
  updateAutomation,
} from '@/infrastructure/api/generated';
import { zAutomation, zAutomationCatalogue, zAutomationRun } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, fetchAllItems, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

export const catalogueQuery: Query<AutomationCatalogue> = {
  key: 'automation-catalogue',
  dependsOn: [
    { resource: 'member' },
    { resource: 'tag' },
    { resource: 'contact_field' },
    { resource: 'ticket_category' },
  ],
  fetchData: () => getAutomationCatalogue(),
  persistSchema: zAutomationCatalogue,
};

/** Every automation, in the order in which they run. */
export const automationsQuery: Query<Automation[]> = {
  key: 'automations',
  dependsOn: [{ resource: 'automation' }, { resource: 'business_hours' }, ...catalogueQuery.dependsOn],
  fetchData: () => fetchAllItems(() => listAutomations()),
  persistSchema: z.array(zAutomation),
};

export function createRunListQuery(filter: {
  automationId?: string;
  status?: AutomationRunStatus;
}): PaginatedQuery<AutomationRun> {
  return definePaginatedQuery({
    key: `automation-runs:${JSON.stringify(filter)}`,
    dependsOn: [{ resource: 'automation', id: filter.automationId }, { resource: 'contact' }],
    fetchPage: (pageQuery) => listAutomationRuns({ query: { ...filter, ...pageQuery } }),
    persistItemSchema: filter.automationId ? undefined : zAutomationRun,
  });
}

export function createRunQuery(runId: string): Query<AutomationRun> {
  return {
    key: `automation-run:${runId}`,
    dependsOn: [{ resource: 'automation' }],
    fetchData: () => getAutomationRun({ path: { runId } }),
  };
}

export function createDryRunQuery(
  automation: NewAutomation,
  search = '',
): Query<{ results: AutomationDryRunResult[] }> {
  return {
    key: `automation-dry-run:${JSON.stringify([automation, search])}`,
    dependsOn: [],
    fetchData: () => dryRunAutomation({ body: { automation, search } }),
  };
}

const submittedAutomationIds = new Set<string>();

async function submitNewAutomation({ id, ...rule }: NewAutomation): Promise<{ data: Automation }> {
  const isRetry = submittedAutomationIds.has(id);
  submittedAutomationIds.add(id);
  const response = await createAutomation({ body: { ...rule, id } });
  // A repeated id returns the first attempt's rule, which lacks any edit made since.
  return isRetry ? replaceAutomationRule({ path: { automationId: id }, body: rule }) : response;
}

export function saveAutomation({ id, ...rule }: NewAutomation, isNew: boolean): Promise<Automation> {
  const request = isNew
    ? submitNewAutomation({ ...rule, id })
    : replaceAutomationRule({ path: { automationId: id }, body: rule });
  return runMutation({ request, changes: { resource: 'automation', id } });
}

function changeAutomation(
  id: string,
  changes: AutomationChanges,
  updateList: (automations: Automation[]) => Automation[],
): Promise<Automation> {
  return runMutation({
    request: updateAutomation({ path: { automationId: id }, body: changes }),
    changes: { resource: 'automation', id },
    optimisticUpdates: [updateQuery(automationsQuery, updateList)],
  });
}

export function setAutomationEnabled(id: string, enabled: boolean): Promise<Automation> {
  return changeAutomation(id, { enabled }, (automations) =>
    automations.map((automation) => (automation.id === id ? { ...automation, enabled } : automation)),
  );
}

export function moveAutomation(id: string, sortIndex: number): Promise<Automation> {
  return changeAutomation(id, { sortIndex }, (automations) => {
    const currentIndex = automations.findIndex((automation) => automation.id === id);
    return currentIndex < 0 ? automations : moveItem(automations, currentIndex, sortIndex);
  });
}

export function removeAutomation(id: string): Promise<unknown> {
  return runMutation({
    request: deleteAutomation({ path: { automationId: id } }),
    changes: { resource: 'automation', id },
  });
}

export function retryRun({ id, automationId }: AutomationRun): Promise<AutomationRun> {
  const request = retryAutomationRun({ path: { runId: id } });
  return runMutation({ request, changes: { resource: 'automation', id: automationId } });
}

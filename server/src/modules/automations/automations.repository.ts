import { subDays } from 'date-fns';
import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { Automations, DB } from '../../infrastructure/database/schema.generated.ts';
import type { Automation, NewAutomation, Rule } from './automations.schemas.ts';

export type AutomationRow = NewAutomation & { enabledAt: Date | null };

type RuleColumns = Omit<Insertable<Automations>, 'id' | 'companyId' | 'sortIndex'>;

export function buildRuleColumns(rule: Rule, eventTypes: string[]): RuleColumns {
  return {
    name: rule.name,
    templateKey: rule.templateKey,
    matchMode: rule.matchMode,
    trigger: JSON.stringify(rule.trigger),
    conditions: JSON.stringify(rule.conditions),
    actions: JSON.stringify(rule.actions),
    eventTypes,
  };
}

function buildRowQuery(context: Context): SelectQueryBuilder<DB, 'automations', AutomationRow> {
  return context.database
    .selectFrom('automations')
    .select(['id', 'name', 'templateKey', 'matchMode', 'enabledAt'])
    .select([
      sql<Rule['trigger']>`automations.trigger`.as('trigger'),
      sql<Rule['conditions']>`conditions`.as('conditions'),
      sql<Rule['actions']>`actions`.as('actions'),
    ])
    .where('companyId', '=', context.companyId)
    .orderBy('sortIndex');
}

export function findAutomationRow(context: Context, automationId: string): Promise<AutomationRow | undefined> {
  return buildRowQuery(context).where('id', '=', automationId).executeTakeFirst();
}

/** Returns the enabled automations that subscribe to any of `eventTypes`, in the order in which they run. */
export function selectSubscribedAutomations(context: Context, eventTypes: string[]): Promise<AutomationRow[]> {
  return buildRowQuery(context)
    .where('enabledAt', 'is not', null)
    .where(sql<boolean>`event_types && ${eventTypes}`)
    .execute();
}

export async function selectAutomationIds(context: Context): Promise<string[]> {
  const rows = await buildRowQuery(context).clearSelect().select('id').execute();
  return rows.map(({ id }) => id);
}

/** Without `automationId`, returns all of the company's automations. */
export async function selectAutomations(
  context: Context,
  automationId: string | null,
): Promise<Omit<Automation, 'problems'>[]> {
  const { rows } = await sql<Omit<Automation, 'problems'>>`
    select
      automations.id, name, template_key, automations.trigger, match_mode, conditions, actions, enabled_at,
      enabled_at is not null as enabled,
      last_run.id as last_run_id, last_run.ran_at as last_run_at, last_run.status as last_result,
      jsonb_path_query_first(last_run.report, '$.actions[*] ? (@.status == "failed").explanation') as last_failure,
      (
        select count(*)::integer from automation_runs
        where automation_id = automations.id and ran_at > ${subDays(context.clock.now(), 7)}
      ) as weekly_run_count
    from automations
    left join lateral (
      select * from automation_runs where automation_id = automations.id order by sequence desc limit 1
    ) last_run on true
    where automations.company_id = ${context.companyId}
      and automations.id = coalesce(${automationId}, automations.id)
    order by sort_index
  `.execute(context.database);
  return rows;
}

/** The automation goes last. */
export async function insertAutomation(context: Context, automationId: string, columns: RuleColumns): Promise<void> {
  const { companyId } = context;
  const sortIndex = sql<number>`(select coalesce(max(sort_index), 0) + 1 from automations where company_id = ${companyId})`;
  await context.database
    .insertInto('automations')
    .values({ ...columns, id: automationId, companyId, sortIndex })
    .execute();
}

export async function updateAutomationRow(
  context: Context,
  automationId: string,
  columns: Updateable<Automations>,
): Promise<void> {
  await updateRowById(context, 'automations', automationId, columns);
}

/** `automationIds` must list all of the company's automations. */
export async function updateSortIndexes(context: Context, automationIds: string[]): Promise<void> {
  await context.database
    .updateTable('automations')
    .set({ sortIndex: sql`array_position(${automationIds}::uuid[], id)` })
    .where('companyId', '=', context.companyId)
    .execute();
}

export async function deleteAutomationRow(context: Context, automationId: string): Promise<void> {
  await deleteRowById(context, 'automations', automationId);
}

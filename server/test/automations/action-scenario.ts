import { buildStep, createTestAutomation } from '../factories/automation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

/** The automation runs its actions on each new record of the first action's type. */
export function createCreationRule(company, ...actions) {
  const trigger = buildStep(`${actions[0].type.split('.')[0]}.created`);
  return createTestAutomation(company, { name: 'Triage', trigger, actions });
}

/** Runs the due jobs, and then reads `path` as the manager. */
export async function getRecord({ manager }, path) {
  await runDueJobs();
  return (await manager.client.get(path)).body;
}

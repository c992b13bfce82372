import type { Context } from '../../../infrastructure/context.ts';
import { findDomainEvent } from '../../../infrastructure/events/domain-events.repository.ts';
import { getDefinition } from '../definitions/registry.ts';
import type { SubjectReference } from '../definitions/subject.ts';
import type { RunRow } from '../runs.repository.ts';
import type { SubjectSummary } from '../runs.schemas.ts';

export async function getSubjectReference(context: Context, run: RunRow): Promise<SubjectReference> {
  const event = run.eventId === null ? undefined : await findDomainEvent(context, run.eventId);
  return { type: run.subjectType, id: run.subjectId, event };
}

/** Returns the current names of the subjects that still exist, by id. */
export async function getSubjectSummaries(
  context: Context,
  references: SubjectReference[],
): Promise<Map<string, SubjectSummary>> {
  const summaries = new Map<string, SubjectSummary>();
  for (const type of new Set(references.map((reference) => reference.type))) {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    const { listSummaries } = getDefinition(context.automationRegistry.subjects, type);
    for (const summary of await listSummaries(context, ids)) summaries.set(summary.id, { ...summary, type });
  }
  return summaries;
}

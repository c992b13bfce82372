import { eraseMember } from '../../src/modules/member-erasure/member-erasure.service.ts';
import { runDueJobs } from '../support/jobs.ts';
import { runAsSystem } from './company.factory.ts';

/** Erases the member as a completed deletion request does, and runs the jobs that follow. */
export async function eraseTestMember(company, member) {
  await runAsSystem(company, (context) => eraseMember(context, member.id));
  await runDueJobs();
}

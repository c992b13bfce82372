import { randomUUID } from 'node:crypto';
import { SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import type { Member } from '../members/members.schemas.ts';
import { createMember, type NewMember } from '../members/members.service.ts';
import { createDefaultTicketCategories } from '../ticket-categories/ticket-categories.service.ts';
import { insertCompany } from './companies.repository.ts';
import type { Company } from './companies.schemas.ts';

const DEFAULT_PLAN = 'standard';

/** Creates a company with its first admin. */
export function createCompany(
  runtime: Runtime,
  values: Pick<Company, 'name' | 'country' | 'timeZone'>,
  firstAdmin: Omit<NewMember, 'role'>,
): Promise<{ company: Company; admin: Member }> {
  return runInTransaction(runtime, { companyId: randomUUID(), actor: SYSTEM_ACTOR }, async (context) => {
    const company = await insertCompany(context, { ...values, plan: DEFAULT_PLAN });
    recordDomainEvent(context, { type: 'company.created', entityId: company.id, data: { plan: company.plan } });
    const admin = await createMember(context, { ...firstAdmin, role: 'admin' });
    await createDefaultTicketCategories(context, company.country);
    return { company, admin };
  });
}

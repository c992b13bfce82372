import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import type { Member } from '../members/members.schemas.ts';
import { createMember, type NewMember } from '../members/members.service.ts';
import { createDefaultTicketCategories } from '../ticket-categories/ticket-categories.service.ts';
import { emitCompanyChanged } from './companies.events.ts';
import { insertCompany, selectCurrentCompany, updateCompanyRow } from './companies.repository.ts';
import { type Company, type CompanySettings, companySettingsSchema } from './companies.schemas.ts';
import { resolveTimeZone } from './time-zones.service.ts';

const DEFAULT_PLAN = 'standard';

export type FirstAdmin = Omit<NewMember, 'role'>;

export interface CreatedCompany {
  company: Company;
  admin: Member;
}

/** Creates the company `context.companyId` with its first admin, in the caller's transaction. */
export async function initializeCompany(
  context: Context,
  settings: CompanySettings,
  firstAdmin: FirstAdmin,
): Promise<CreatedCompany> {
  const timeZone = await resolveTimeZone(context, settings.timeZone);
  const company = await insertCompany(context, { ...settings, timeZone, plan: DEFAULT_PLAN });
  recordDomainEvent(context, { type: 'company.created', entityId: company.id, data: { plan: company.plan } });
  const admin = await createMember(context, { ...firstAdmin, role: 'admin' });
  await createDefaultTicketCategories(context, company.country);
  return { company, admin };
}

export async function updateCompany(context: Context, settings: CompanySettings): Promise<Company> {
  const previousCompany = await selectCurrentCompany(context);
  const timeZone = await resolveTimeZone(context, settings.timeZone);
  const company = await updateCompanyRow(context, { ...settings, timeZone });

  const changedFields = companySettingsSchema.keyof().options.filter((key) => company[key] !== previousCompany[key]);
  recordDomainEvent(context, { type: 'company.updated', entityId: company.id, data: { changedFields } });
  emitCompanyChanged(context);
  return company;
}

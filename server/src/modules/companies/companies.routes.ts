import { defineRoute } from '../auth/define-route.ts';
import { selectCompanyOverview } from './company-overview.repository.ts';
import { companyOverviewSchema, companySchema, companySettingsSchema } from './companies.schemas.ts';
import { updateCompany } from './companies.service.ts';

export const updateCompanyRoute = defineRoute({
  operationId: 'updateCompany',
  method: 'put',
  path: '/company',
  minimumRole: 'admin',
  body: companySettingsSchema,
  response: companySchema,
  handler: (context, { body }) => updateCompany(context, body),
});

export const getCompanyOverviewRoute = defineRoute({
  operationId: 'getCompanyOverview',
  method: 'get',
  path: '/company/overview',
  minimumRole: 'admin',
  response: companyOverviewSchema,
  handler: (context) => selectCompanyOverview(context),
});

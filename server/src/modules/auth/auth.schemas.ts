import { z } from 'zod';
import { emailSchema } from '../../infrastructure/http/common.schemas.ts';
import { companySchema } from '../companies/companies.schemas.ts';
import { memberRoleSchema, memberSchema } from '../members/members.schemas.ts';

export const credentialsSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(1024) })
  .meta({ id: 'Credentials' });

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(200) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

const companyOptionSchema = z
  .object({ id: z.uuid(), name: z.string(), memberId: z.uuid(), role: memberRoleSchema })
  .meta({ id: 'CompanyOption' });

export const loginResultSchema = tokenPairSchema
  .extend({ companies: z.array(companyOptionSchema) })
  .meta({ id: 'LoginResult' });

export const profileSchema = z
  .object({ member: memberSchema, company: companySchema, companies: z.array(companyOptionSchema) })
  .meta({ id: 'Profile' });

export type Credentials = z.infer<typeof credentialsSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type LoginResult = z.infer<typeof loginResultSchema>;
export type Profile = z.infer<typeof profileSchema>;

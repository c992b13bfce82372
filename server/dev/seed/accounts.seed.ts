import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { subDays } from 'date-fns';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import { insertUser } from '../../src/modules/auth/users.repository.ts';
import { createWebchatChannel } from '../../src/modules/channels/channels.service.ts';
import type { CompanySettings } from '../../src/modules/companies/companies.schemas.ts';
import {
  type CreatedCompany,
  type FirstAdmin,
  initializeCompany,
} from '../../src/modules/companies/companies.service.ts';
import { createMember, updateMember } from '../../src/modules/members/members.service.ts';
import { insertTeam } from '../../src/modules/teams/teams.repository.ts';
import logins from '../logins.json' with { type: 'json' };
import { DISABLED_MEMBER_KEY, SAMPLE_MEMBERS, TEAM_NAMES } from './members.data.ts';
import { runAsSystemAt, type Seed, type SeedMember } from './seed-context.ts';

/** Every sample account has the first login's password. */
export const SEED_PASSWORD = String(logins[0]?.password);

const passwordHash = await hash(SEED_PASSWORD);

async function createAccount(runtime: Runtime, email: string): Promise<{ authUserId: string; email: string }> {
  const user = await insertUser(runtime, { email, passwordHash, createdAt: runtime.clock.now() });
  return { authUserId: user.id, email };
}

function createCompany(runtime: Runtime, settings: CompanySettings, firstAdmin: FirstAdmin): Promise<CreatedCompany> {
  return runAsSystemAt({ runtime }, randomUUID(), runtime.clock.now(), (context) =>
    initializeCompany(context, settings, firstAdmin),
  );
}

async function seedSecondCompany(runtime: Runtime, owner: SeedMember): Promise<Seed['secondCompany']> {
  const { company, admin } = await createCompany(
    runtime,
    { name: 'Harbour Ceramics', country: 'ES', timeZone: 'Europe/Madrid' },
    { authUserId: owner.userId, email: owner.email, name: owner.name },
  );
  const webchatChannel = await runAsSystemAt({ runtime }, company.id, runtime.clock.now(), (context) =>
    createWebchatChannel(context, 'Website'),
  );
  return { admin: { ...admin, userId: owner.userId }, webchatChannel };
}

/** Creates the companies, teams, members and channels. `emailSuffix` makes the addresses of a copy unique. */
export async function seedAccounts(runtime: Runtime, emailSuffix = ''): Promise<Seed> {
  const [founder] = SAMPLE_MEMBERS;
  const formatEmail = (key: string): string => `${key}${emailSuffix}@alderandoak.example`;
  const founderAccount = await createAccount(runtime, formatEmail(founder.key));
  const { company, admin } = await createCompany(
    runtime,
    { name: 'Alder & Oak', country: 'GB', timeZone: 'Europe/London' },
    { ...founderAccount, name: founder.name },
  );

  const teams = {} as Seed['teams'];
  const members = {} as Seed['members'];
  const foundedAt = subDays(runtime.clock.now(), 400);
  const webchatChannel = await runAsSystemAt({ runtime }, company.id, foundedAt, async (context) => {
    for (const name of TEAM_NAMES) teams[name] = await insertTeam(context, name);
    for (const { key, name, role, teamNames } of SAMPLE_MEMBERS) {
      const account = key === founder.key ? founderAccount : await createAccount(context, formatEmail(key));
      const { id } = key === founder.key ? admin : await createMember(context, { ...account, name, role });
      const member = await updateMember(context, id, {
        teamIds: teamNames.map((teamName) => teams[teamName].id),
        status: key === DISABLED_MEMBER_KEY ? 'disabled' : 'active',
      });
      members[key] = { ...member, userId: account.authUserId };
    }
    return createWebchatChannel(context, 'Website');
  });

  const secondCompany = await seedSecondCompany(runtime, members.priya);
  const { email: emailWithoutCompany } = await createAccount(runtime, `noah${emailSuffix}@newcomer.example`);
  const conversationIds = new Map<string, string>();
  return { runtime, company, members, teams, webchatChannel, secondCompany, emailWithoutCompany, conversationIds };
}

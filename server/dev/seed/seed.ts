import { sql } from 'kysely';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import { StartupError } from '../../src/infrastructure/startup-error.ts';
import { seedAccounts } from './accounts.seed.ts';
import { seedAssistant } from './assistant.seed.ts';
import { seedAttachments } from './attachments.seed.ts';
import { seedAttendance } from './attendance.seed.ts';
import { seedAutomations } from './automations.seed.ts';
import { seedBusinessHours } from './business-hours.seed.ts';
import { seedCalendar } from './calendar.seed.ts';
import { seedCannedResponses } from './canned-responses.seed.ts';
import { seedChat } from './chat.seed.ts';
import { seedContacts } from './contacts.seed.ts';
import { seedContactImport } from './contact-imports.seed.ts';
import { seedConversationHistory } from './history/conversation-history.seed.ts';
import { seedTicketHistory } from './history/ticket-history.seed.ts';
import { seedConversations } from './conversations.seed.ts';
import { seedDeletionRequests } from './deletion-requests.seed.ts';
import { seedDocuments } from './documents.seed.ts';
import { seedCourses } from './courses.seed.ts';
import { seedEmail } from './email.seed.ts';
import { seedInvitations } from './invitations.seed.ts';
import { seedNotes } from './notes.seed.ts';
import { seedInboxTriage } from './inbox-triage.seed.ts';
import { seedRatings } from './ratings.seed.ts';
import type { Seed } from './seed-context.ts';
import { seedTickets } from './tickets.seed.ts';
import { seedWhatsapp } from './whatsapp.seed.ts';

/** Each step calls the real services, and may use what the steps before it created. */
const contentSteps: ((seed: Seed) => Promise<void>)[] = [
  // One step per line, in the order in which they run.
  seedInvitations,
  seedBusinessHours,
  seedAttendance,
  seedConversations,
  seedRatings,
  seedNotes,
  seedAttachments,
  seedCannedResponses,
  seedChat,
  seedInboxTriage,
  seedWhatsapp,
  seedTickets,
  seedEmail,
  seedContacts,
  seedContactImport,
  seedCourses,
  seedDeletionRequests,
  seedCalendar,
  seedDocuments,
  seedAssistant,
  seedAutomations,
  seedConversationHistory,
  seedTicketHistory,
];

export async function seedContent(seed: Seed): Promise<void> {
  for (const runStep of contentSteps) await runStep(seed);
}

async function assertNoIncompleteSeed({ database }: Runtime): Promise<void> {
  const { rows } = await sql`select 1 from pg_tables where tablename = 'incomplete_seed'`.execute(database);
  if (rows.length > 0) {
    throw new StartupError('Seeding was interrupted. Drop the database, as the README shows, and start again.');
  }
}

export async function seedEmptyDatabase(runtime: Runtime): Promise<void> {
  await assertNoIncompleteSeed(runtime);
  const existingUser = await runtime.database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) return;

  // The seed takes many transactions, so a marker table records that it has not finished.
  await sql`create table incomplete_seed ()`.execute(runtime.database);
  await seedContent(await seedAccounts(runtime));
  await sql`drop table incomplete_seed`.execute(runtime.database);
}

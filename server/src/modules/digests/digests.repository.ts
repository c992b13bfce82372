import { sql } from 'kysely';
import type { Context, RequestContext, UnscopedContext } from '../../infrastructure/context.ts';
import type { Language, MemberRole } from '../../infrastructure/database/schema.generated.ts';
import type { DigestCategory } from './digest-types.ts';
import type { DigestSettings } from './digests.schemas.ts';

export interface DigestCutoffs {
  /** A notification that has been pending since this time is due. */
  pendingSince: Date;
  /** A member whose last digest is later than this time has to wait. */
  lastSentAt: Date;
}

export interface DigestRecipient extends Record<DigestCategory, boolean> {
  email: string;
  language: Language;
  role: MemberRole;
  companyName: string;
}

export async function selectMembersWithDueDigest(
  context: UnscopedContext,
  cutoffs: DigestCutoffs,
): Promise<{ companyId: string; memberId: string }[]> {
  const { rows } = await sql<{ companyId: string; memberId: string }>`
    select distinct company_id, member_id from notifications
    where digest_pending_since <= ${cutoffs.pendingSince} and read_at is null
      and not exists (
        select from digest_settings
        where digest_settings.member_id = notifications.member_id and last_sent_at > ${cutoffs.lastSentAt}
      )`.execute(context.database);
  return rows;
}

/** Also locks the row until the transaction ends. */
export function upsertDigestSettings(
  context: Context,
  memberId: string,
  changes: { isEnabled?: boolean; lastSentAt?: Date },
): Promise<DigestSettings & { lastSentAt: Date | null }> {
  const values = { ...changes, companyId: context.companyId, memberId };
  return context.database
    .insertInto('digestSettings')
    .values(values)
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(values))
    .returning(['isEnabled', 'lastSentAt'])
    .executeTakeFirstOrThrow();
}

export function findDigestSettings(context: RequestContext): Promise<DigestSettings | undefined> {
  return context.database
    .selectFrom('digestSettings')
    .select('isEnabled')
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', context.actor.id)
    .executeTakeFirst();
}

/** Marks the member's due, unread notifications as no longer pending, and returns their ids. */
export async function dequeueDueNotifications(
  context: Context,
  memberId: string,
  cutoffs: DigestCutoffs,
): Promise<string[]> {
  const rows = await context.database
    .updateTable('notifications')
    .set({ digestPendingSince: null })
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', memberId)
    .where('digestPendingSince', '<=', cutoffs.pendingSince)
    .where('readAt', 'is', null)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns undefined unless the member is active. */
export async function findDigestRecipient(context: Context, memberId: string): Promise<DigestRecipient | undefined> {
  const { rows } = await sql<DigestRecipient>`
    select users.email, users.language, members.role, companies.name as company_name,
      prefs.inbox is not false as inbox, prefs.helpdesk is not false as helpdesk
    from members
    join users on users.id = members.auth_user_id
    join companies on companies.id = members.company_id
    left join notification_prefs prefs on prefs.member_id = members.id
    where members.company_id = ${context.companyId} and members.id = ${memberId} and members.status = 'active'
  `.execute(context.database);
  return rows[0];
}

import type { Context } from '../../infrastructure/context.ts';

export const ERASED_MEMBER_NAME = 'Deleted member';

/** The member as it was before the erasure. */
export interface ErasedMember {
  id: string;
  name: string;
  email: string;
}

/** How one kind of record takes part in a member's erasure. */
export interface MemberDataSource {
  /** The member's row is anonymized afterwards, not deleted, so no foreign key cascades from it. */
  eraseRecords: (context: Context, member: ErasedMember) => Promise<void>;
}

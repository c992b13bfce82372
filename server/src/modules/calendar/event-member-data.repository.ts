import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import type { MemberDataSource } from '../member-erasure/member-data-source.ts';

export const ownedEventsDataSource: MemberDataSource = {
  eraseRecords: async (context, member) => {
    await context.database
      .deleteFrom('calendarEvents')
      .where('companyId', '=', context.companyId)
      .where('ownerId', '=', member.id)
      .execute();
    emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'calendar_event' });
  },
};

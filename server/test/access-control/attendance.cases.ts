import { buildNewCorrection, checkIn, postCorrection } from '../factories/attendance.factory.ts';

async function checkInAdmin(owner) {
  await checkIn(owner.admin);
  return { privateText: owner.admin.id };
}

async function createCorrectionId(owner) {
  return (await postCorrection(owner.member)).body.id;
}

export const accessCases = {
  checkIn: 'no_record_id',
  checkOut: 'no_record_id',
  getAttendanceToday: checkInAdmin,
  listCheckedInMembers: checkInAdmin,
  getAttendanceRecord: async (owner) => ({ params: { recordId: await createCorrectionId(owner) } }),
  createAttendanceCorrection: (owner) => ({ body: buildNewCorrection(owner.member) }),
  reviewAttendanceCorrection: async (owner) => ({
    params: { correctionId: await createCorrectionId(owner) },
    body: { status: 'approved' },
  }),
  listAttendanceReviewItems: async (owner) => ({ privateText: await createCorrectionId(owner) }),
};

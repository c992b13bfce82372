import {
  buildNewCorrection,
  buildNewShift,
  checkIn,
  createTestShift,
  postCorrection,
} from '../factories/attendance.factory.ts';

async function checkInAdmin(owner) {
  await checkIn(owner.admin);
  return { privateText: owner.admin.id };
}

async function createCorrectionId(owner) {
  return (await postCorrection(owner.member)).body.id;
}

async function createShiftCase(owner) {
  const shift = await createTestShift(owner);
  return { params: { shiftId: shift.id }, body: shift };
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
  getAttendanceWeek: (owner) => ({ query: { memberId: owner.member.id } }),
  listTeamAttendance: checkInAdmin,
  getTeamAttendanceCounts: async (owner) => ({ ...(await checkInAdmin(owner)), privateText: '"status":"in"' }),
  exportTimesheet: 'no_record_id',
  listUpcomingShifts: 'no_record_id',
  getShiftPlan: async (owner) => ({ privateText: (await createTestShift(owner)).id }),
  createShifts: (owner) => ({ body: buildNewShift(owner) }),
  updateShift: createShiftCase,
  deleteShifts: createShiftCase,
  copyPreviousWeekShifts: async (owner) => {
    await createTestShift(owner);
    return { body: { date: '2027-01-18' }, privateText: '"copiedCount":1' };
  },
};

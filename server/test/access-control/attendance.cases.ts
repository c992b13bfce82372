async function checkInAdmin(owner) {
  await owner.admin.client.post('/attendance/check-in');
  return { privateText: owner.admin.id };
}

export const accessCases = {
  checkIn: 'no_record_id',
  checkOut: 'no_record_id',
  getAttendanceToday: checkInAdmin,
  listCheckedInMembers: checkInAdmin,
};

export const accessCases = {
  getBusinessHours: 'no_record_id',
  updateBusinessHours: 'no_record_id',
  getReplyTarget: 'no_record_id',
};

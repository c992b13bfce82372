export function getCompanyRoom(companyId: string): string {
  return `company:${companyId}`;
}

/** The sockets of a company's agents, managers and admins. */
export function getInboxRoom(companyId: string): string {
  return `inbox:${companyId}`;
}

/** The sockets of a company's managers and admins. */
export function getManagerRoom(companyId: string): string {
  return `managers:${companyId}`;
}

export function getMemberRoom(memberId: string): string {
  return `member:${memberId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

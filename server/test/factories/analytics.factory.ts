import { clock } from '../support/test-server.ts';
import { createTestConversation, sendTestReply } from './conversation.factory.ts';

/** Runs `operation` at a UTC time, which in January is the test company's time too. */
export function runAt(time, operation) {
  clock.setTime(`${time}Z`);
  return operation();
}

export async function createAnsweredConversation(
  company,
  receivedAt,
  repliedAt,
  { author = company.agent, ...visitorValues } = {},
) {
  const conversation = await runAt(receivedAt, () => createTestConversation(company, visitorValues));
  await runAt(repliedAt, () => sendTestReply(author, conversation));
  return conversation;
}

/** By default, reads 6 to 12 January 2027. */
export async function getTestMetric(company, metricKey, { range = '7d', time = '2027-01-12T20:00' } = {}) {
  const { body } = await runAt(time, () => company.manager.client.get(`/analytics?range=${range}`));
  const metric = body.metrics.find(({ key }) => key === metricKey);
  return { ...metric, dailyValues: metric.points.map(({ value }) => value) };
}

export function getDrillDown(company, path, query = {}) {
  const search = new URLSearchParams({ range: '7d', ...query });
  return runAt('2027-01-12T20:00', () => company.manager.client.get(`/analytics/${path}?${search}`));
}

/** Returns each group as [name, value, recordCount]. */
export async function listTestGroups(company, metricKey, dimension) {
  const { body } = await getDrillDown(company, `${metricKey}/groups`, { dimension });
  return body.items.map(({ name, value, recordCount }) => [name, value, recordCount]);
}

/** Returns each record as [title, value]. */
export async function listTestRecords(company, metricKey, query = {}) {
  const { body } = await getDrillDown(company, `${metricKey}/records`, query);
  return body.items.map(({ title, value }) => [title, value]);
}

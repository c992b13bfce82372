import { createClient } from '../support/http-client.ts';
import { createTestImage, uploadTestFile } from './file.factory.ts';

export function postLogin(member, password = member.user.password) {
  return createClient().post('/auth/login', { email: member.user.email, password });
}

/** Signs the member in on another device. */
export async function createTestDevice(member) {
  const { accessToken } = (await postLogin(member)).body;
  const client = createClient(accessToken);
  await client.put('/me/session', { name: 'Pixel 9', platform: 'android', language: 'en' });
  const [{ id }] = (await client.get('/me/sessions')).body.items;
  return { id, accessToken, client };
}

export async function setTestAvatar(member) {
  const content = await createTestImage(200, 200).toBuffer();
  const avatarKey = await uploadTestFile(member, { content, name: 'Photo.jpg', mime: 'image/jpeg' });
  const { avatarUrl } = (await member.client.patch('/me', { avatarKey })).body;
  return { avatarKey, avatarUrl };
}

export function postDeletionRequest(member, password = member.user.password) {
  return member.client.post('/me/deletion-request', { password });
}

export async function createTestDeletionRequest(company, member) {
  await postDeletionRequest(member);
  const [request] = (await company.admin.client.get('/deletion-requests')).body.items;
  return { ...request, completionPath: `/deletion-requests/${request.id}/complete` };
}

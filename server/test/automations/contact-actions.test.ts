import { beforeEach, describe, expect, it } from 'vitest';
import { buildStep } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { createCreationRule, getRecord } from './action-scenario.ts';

let company, agent;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
});

describe('contact actions', () => {
  async function getNewContact() {
    return getRecord(company, (await createTestContact(company)).path);
  }

  it('sets the stage', async () => {
    await createCreationRule(company, buildStep('contact.set_stage', { stage: 'customer' }));

    expect((await getNewContact()).stage).toBe('customer');
  });

  it("names the automation in the contact's timeline", async () => {
    await createCreationRule(company, buildStep('contact.set_stage', { stage: 'customer' }));
    const { path } = await createTestContact(company);

    expect((await getRecord(company, `${path}/timeline`)).items).toContainEqual(
      expect.objectContaining({ action: 'stage_changed', actorType: 'automation', actorName: 'Triage' }),
    );
  });

  it('sets the owner', async () => {
    await createCreationRule(company, buildStep('contact.set_owner', { ownerId: company.manager.id }));

    expect((await getNewContact()).ownerId).toBe(company.manager.id);
  });

  it('adds a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(company, buildStep('contact.add_tag', { tagId }));

    expect((await getNewContact()).tagIds).toEqual([tagId]);
  });

  it('removes a tag', async () => {
    const { id: tagId } = await createTestTag(company);
    await createCreationRule(company, buildStep('contact.remove_tag', { tagId }));
    const { path } = await createTestContact(company);

    await agent.client.patch(`${path}/tags`, { addTagIds: [tagId] });

    expect((await getRecord(company, path)).tagIds).toEqual([]);
  });

  it('adds a note', async () => {
    await createCreationRule(company, buildStep('contact.add_note', { body: 'Send the catalogue.' }));
    const { id } = await createTestContact(company);

    expect((await getRecord(company, `/notes?contactId=${id}`)).items).toMatchObject([{ body: 'Send the catalogue.' }]);
  });

  it("notifies a chosen member under the automation's name", async () => {
    await createCreationRule(company, buildStep('contact.notify', { recipients: [agent.id] }));

    await getNewContact();

    expect(await listNotifications(agent, 'automation_contact')).toMatchObject([{ preview: 'Triage' }]);
  });
});

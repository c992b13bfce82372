import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAutomation,
  buildAutomationCatalogue,
  buildAutomationReport,
  buildAutomationRun,
  buildAutomationSubject,
  DISABLED_MEMBER_EXPLANATION,
  DISABLED_MEMBER_ID,
} from '@test/factories/automation.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { getDropIndex } from '@/components/lists/list-order';
import { AutomationEditorScreen } from './automation-editor.screen';
import { AutomationOrderScreen } from './automation-order.screen';
import { AutomationRunScreen } from './automation-run.screen';
import { AutomationsScreen } from './automations.screen';
import { DryRunScreen } from './dry-run.screen';

const ASSIGN_TO_SAM = { type: 'conversation.assign', params: { memberId: DISABLED_MEMBER_ID } };

beforeEach(() => server.respondTo('GET /automations/catalogue', buildAutomationCatalogue()));

async function pressTexts(...texts) {
  for (const text of texts) fireEvent.press((await screen.findAllByText(text)).at(-1));
}

async function waitForRequestBody(route) {
  await waitFor(() => expect(server.listRequests(route)).not.toEqual([]));
  return server.listRequests(route)[0].body;
}

function renderWithAutomations(component, automations, params = undefined) {
  server.respondTo('GET /automations', buildPage(automations));
  return renderScreen(component, { params });
}

describe('the list', () => {
  it('summarizes a rule in one sentence', async () => {
    await renderWithAutomations(AutomationsScreen, [buildAutomation()]);

    const summary = 'When a customer has waited for 2 hours and the channel is Email or WhatsApp, send a reply.';
    expect(await screen.findByText(summary)).toBeOnTheScreen();
  });

  it('lists the trigger and two conditions with one conjunction', async () => {
    const conditions = ['email', 'whatsapp'].map((channel) => ({
      type: 'conversation.channel',
      operator: 'is_not',
      value: [channel],
    }));

    await renderWithAutomations(AutomationsScreen, [buildAutomation({ conditions })]);

    expect(
      await screen.findByText(/2 hours, the channel is not Email and the channel is not WhatsApp,/),
    ).toBeOnTheScreen();
  });

  it('groups alternative conditions with "either"', async () => {
    const conditions = ['email', 'whatsapp'].map((channel) => ({
      type: 'conversation.channel',
      operator: 'is',
      value: [channel],
    }));

    await renderWithAutomations(AutomationsScreen, [buildAutomation({ matchMode: 'any', conditions })]);

    expect(await screen.findByText(/and either the channel is Email or the channel is WhatsApp,/)).toBeOnTheScreen();
  });

  it('names the disabled member that a rule refers to', async () => {
    const problems = [{ reference: DISABLED_MEMBER_ID, explanation: DISABLED_MEMBER_EXPLANATION }];

    await renderWithAutomations(AutomationsScreen, [buildAutomation({ problems })]);

    expect(await screen.findByText('Sam’s account is disabled')).toBeOnTheScreen();
  });

  it('restores a toggle when the server refuses', async () => {
    const automation = buildAutomation();
    server.respondTo(`PATCH /automations/${automation.id}`, createErrorResponse(403, 'forbidden'));
    await renderWithAutomations(AutomationsScreen, [automation]);

    fireEvent.press(await screen.findByRole('switch'));

    await screen.findByText('Your role doesn’t allow this.');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('offers the templates when it is empty', async () => {
    await renderWithAutomations(AutomationsScreen, []);

    await pressTexts('Start from a template');

    expect(await screen.findByText('Hand over')).toBeOnTheScreen();
  });
});

describe('the order', () => {
  it("moves an automation from its handle's menu", async () => {
    const automation = buildAutomation({ name: 'Second' });
    await renderWithAutomations(AutomationOrderScreen, [buildAutomation(), automation]);

    fireEvent.press(await screen.findByLabelText('Move Second'));
    await pressTexts('Move up');

    expect(await waitForRequestBody(`PATCH /automations/${automation.id}`)).toEqual({ sortIndex: 0 });
  });

  it.each([
    [50, 1],
    [51, 2],
    [-21, 0],
    [999, 3],
  ])('drops a row that is dragged by %i at index %i', (distance, expectedIndex) => {
    expect(getDropIndex([40, 60, 100, 40], 1, distance)).toBe(expectedIndex);
  });
});

describe('the editor', () => {
  async function renderEditor(overrides = {}) {
    const automation = buildAutomation(overrides);
    await renderWithAutomations(AutomationEditorScreen, [automation], { automationId: automation.id });
    return automation;
  }

  it('creates a rule from the pickers', async () => {
    await renderScreen(AutomationEditorScreen);

    await pressTexts('Choose what starts it', 'A conversation starts', 'Add condition', 'Channel', 'Is not', 'Email');
    await pressTexts('Add action', 'Send a reply');
    fireEvent.changeText(await screen.findByLabelText('Reply'), 'Hi ');
    await pressTexts('First name', 'Save');

    expect(await waitForRequestBody('POST /automations')).toMatchObject({
      trigger: { type: 'conversation.created', params: {} },
      conditions: [{ type: 'conversation.channel', operator: 'is_not', value: ['email'] }],
      actions: [{ type: 'conversation.send_reply', params: { body: 'Hi {{contact.firstName}}' } }],
    });
  });

  it('offers only the actions that fit the trigger', async () => {
    await renderEditor();

    await pressTexts('Add action');

    await screen.findByText('Assign to someone');
    expect(screen.queryByText('Unassign the request')).toBeNull();
  });

  it('saves a duration in minutes', async () => {
    const { id } = await renderEditor();

    await pressTexts('No agent has replied', 'Days', 'Save');

    expect((await waitForRequestBody(`PUT /automations/${id}`)).trigger.params).toEqual({ minutes: 2880 });
  });

  it('marks the steps that a new trigger does not fit', async () => {
    await renderEditor();

    await pressTexts('No agent has replied', 'Change', 'A request is raised');

    expect(await screen.findAllByText('This doesn’t fit what starts the automation')).toHaveLength(2);
  });

  it('refuses a variable that the trigger cannot fill in', async () => {
    await renderEditor();

    await pressTexts('Send a reply');
    fireEvent.changeText(await screen.findByLabelText('Reply'), '{{request.title}}');
    await pressTexts('Done');

    expect(await screen.findByText('Kontor can’t fill in “request.title” in this automation.')).toBeOnTheScreen();
  });

  it('does not save a template whose member is not chosen', async () => {
    await renderScreen(AutomationEditorScreen, { params: { templateKey: 'reassign' } });

    await pressTexts('Save');

    await screen.findByText('Finish or remove the marked steps.');
    expect(server.listRequests('POST /automations')).toEqual([]);
  });

  it('keeps the name when a rename leaves it blank', async () => {
    const { id } = await renderEditor({ name: 'Welcome' });
    fireEvent.press(await screen.findByLabelText('More actions'));
    await pressTexts('Rename');

    fireEvent.changeText(await screen.findByLabelText('Name'), ' ');
    await pressTexts('Save');

    expect((await waitForRequestBody(`PUT /automations/${id}`)).name).toBe('Welcome');
  });

  it('saves a duplicate as a new automation', async () => {
    const automation = buildAutomation({ name: 'Welcome' });
    await renderWithAutomations(AutomationEditorScreen, [automation], { copiedAutomationId: automation.id });

    await pressTexts('Save');

    expect(await waitForRequestBody('POST /automations')).toMatchObject({
      id: expect.not.stringContaining(automation.id),
      name: 'Copy of Welcome',
    });
  });

  it('deletes an automation after confirmation', async () => {
    const { id } = await renderEditor();
    server.respondTo(`DELETE /automations/${id}`);

    fireEvent.press(await screen.findByLabelText('More actions'));
    await pressTexts('Delete', 'Delete automation');

    expect(await screen.findByText('Automation deleted')).toBeOnTheScreen();
  });
});

it('shows why a tested record does not match', async () => {
  const report = buildAutomationReport({ actualValue: 'webchat', actions: [] });
  const result = { subject: buildAutomationSubject(), isMatch: false, triggeredAt: null, report };
  server.respondTo('POST /automations/dry-run', ({ body }) => ({ results: body.search === 'tom' ? [result] : [] }));
  await renderScreen(DryRunScreen, { params: { automation: buildAutomation() } });

  fireEvent.changeText(await screen.findByLabelText('Check a conversation'), 'tom');

  expect(await screen.findByText('It was Web chat')).toBeOnTheScreen();
});

describe('a failed run', () => {
  const actions = [{ ...ASSIGN_TO_SAM, status: 'failed', explanation: DISABLED_MEMBER_EXPLANATION }];
  const run = buildAutomationRun({ status: 'error', report: buildAutomationReport({ actions }) });

  beforeEach(async () => {
    server.respondTo(`GET /automation-runs/${run.id}`, run);
    await renderScreen(AutomationRunScreen, { params: { runId: run.id } });
  });

  it('gives its reason', async () => {
    expect(await screen.findByText('Sam’s account is disabled')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    server.respondTo(`POST /automation-runs/${run.id}/retry`, buildAutomationRun({ id: run.id }));

    await pressTexts('Try again');

    expect(await screen.findByText('It worked this time')).toBeOnTheScreen();
  });
});

import { randomUUID } from 'node:crypto';

export const DISABLED_MEMBER_ID = randomUUID();

function buildText(en) {
  return { en, es: en };
}

export const DISABLED_MEMBER_EXPLANATION = {
  text: buildText('{{member}}’s account is disabled'),
  memberId: DISABLED_MEMBER_ID,
};

function buildEntry(type, label, summary, { fields = [], operators = [] } = {}) {
  const [recordType] = type.split('.');
  return {
    ...{ type, recordType, operators, icon: 'flash', tone: 'primary', subjectTypes: [recordType] },
    label: buildText(label),
    summary: buildText(summary),
    fields: fields.map((field) => ({ ...field, label: buildText(field.label) })),
  };
}

function buildSubjectType(type, variables = []) {
  const [label, singularName, pluralName, searchPrompt] = [type, type, `${type}s`, `Check a ${type}`].map(buildText);
  return { type, icon: 'flash', tone: 'primary', label, singularName, pluralName, searchPrompt, variables };
}

function buildAutomationRule(overrides = {}) {
  return {
    name: 'Apologise for the wait',
    templateKey: null,
    trigger: { type: 'conversation.no_agent_reply', params: { minutes: 120 } },
    matchMode: 'all',
    conditions: [{ type: 'conversation.channel', operator: 'is', value: ['email', 'whatsapp'] }],
    actions: [{ type: 'conversation.send_reply', params: { body: 'Sorry.' } }],
    ...overrides,
  };
}

export function buildAutomationCatalogue() {
  const channels = [
    { value: 'email', label: 'Email' },
    { value: 'whatsapp', label: 'WhatsApp' },
    { value: 'webchat', label: 'Web chat' },
  ];
  const templateRule = buildAutomationRule({
    name: 'Hand over',
    actions: [{ type: 'conversation.assign', params: {} }],
  });
  return {
    subjectTypes: [
      buildSubjectType('conversation', [{ name: 'contact.firstName', label: buildText('First name') }]),
      buildSubjectType('ticket'),
    ],
    triggers: [
      buildEntry('conversation.created', 'A conversation starts', 'a conversation starts'),
      buildEntry('conversation.no_agent_reply', 'No agent has replied', 'a customer has waited {{minutes}}', {
        fields: [{ name: 'minutes', kind: 'duration', label: 'How long', defaultValue: 30, minValue: 1 }],
      }),
      buildEntry('ticket.created', 'A request is raised', 'a request is raised'),
    ],
    conditions: [
      buildEntry('conversation.channel', 'Channel', 'the channel', {
        operators: ['is', 'is_not'],
        fields: [{ name: 'value', kind: 'choice', label: 'Value', isMultiple: true, options: channels }],
      }),
    ],
    actions: [
      buildEntry('conversation.send_reply', 'Send a reply', 'send a reply', {
        fields: [{ name: 'body', kind: 'text', label: 'Reply', hasVariables: true }],
      }),
      buildEntry('conversation.assign', 'Assign to someone', 'assign it to {{memberId}}', {
        fields: [{ name: 'memberId', kind: 'choice', label: 'Person', source: 'members' }],
      }),
      buildEntry('ticket.unassign', 'Unassign the request', 'unassign it'),
    ],
    optionSources: [
      { name: 'members', options: [{ value: DISABLED_MEMBER_ID, label: 'Sam Brooks', isUnavailable: true }] },
    ],
    templates: [{ key: 'reassign', icon: 'flash', tone: 'primary', rule: { en: templateRule, es: templateRule } }],
    maxConditionCount: 20,
    maxActionCount: 10,
  };
}

export function buildAutomation(overrides = {}) {
  const lastRun = { lastRunAt: null, lastResult: null, lastRunId: null, lastFailure: null, weeklyRunCount: 0 };
  return {
    id: randomUUID(),
    ...buildAutomationRule(),
    ...lastRun,
    enabled: false,
    enabledAt: null,
    problems: [],
    ...overrides,
  };
}

export function buildAutomationReport({ actualValue = 'email', ...overrides } = {}) {
  const {
    trigger,
    matchMode,
    conditions: [condition],
    actions: [action],
  } = buildAutomationRule();
  const conditions = [{ ...condition, actualValue, isMatch: condition.value.includes(actualValue) }];
  return { trigger, isTriggered: true, matchMode, conditions, actions: [{ ...action, status: 'done' }], ...overrides };
}

export function buildAutomationSubject(title = 'Tom Becker') {
  return { type: 'conversation', id: randomUUID(), title, subtitle: buildText('Email conversation') };
}

export function buildAutomationRun(overrides = {}) {
  return {
    id: randomUUID(),
    automationId: randomUUID(),
    automationName: 'Apologise for the wait',
    subject: buildAutomationSubject(),
    status: 'ok',
    report: buildAutomationReport(),
    ranAt: '2027-01-04T09:00:00.000Z',
    retriedAt: null,
    ...overrides,
  };
}

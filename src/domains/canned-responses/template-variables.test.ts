import { buildProfile } from '@test/factories/member.factory';
import { renderTemplate } from './template-variables';

const recipient = { name: 'Lucía Fernández', org: 'Casa Verde' };

it.each([
  ['Hi {{contact.firstName}}', 'Hi Lucía'],
  ['{{contact.name}}, {{contact.company}}', 'Lucía Fernández, Casa Verde'],
  ['{{agent.firstName}} from {{company.name}}', 'Maya from Alder & Oak'],
  ['Regards, {{agent.name}}', 'Regards, Maya Ortiz'],
  ['Order {{number}}', 'Order {{number}}'],
])('renders "%s" as "%s"', (template, expectedText) => {
  expect(renderTemplate(template, recipient, buildProfile())).toBe(expectedText);
});

it.each(['+44 20 7946 0014', 'tom@example.com'])('omits the contact name "%s" from a greeting', (name) => {
  expect(renderTemplate('Sorry, {{contact.firstName}}.', { name }, buildProfile())).toBe('Sorry.');
});

it("does not expand a variable in a contact's name", () => {
  expect(renderTemplate('{{contact.name}}', { name: '$& {{agent.name}}' }, buildProfile())).toBe('$& {{agent.name}}');
});

import type { SubjectDefinition } from '../automations/definitions/subject.ts';
import { defineVariable, getFirstName } from '../automations/definitions/variable.ts';
import { findTicketForUpdate, findTicketRow, type TicketRow } from '../tickets/tickets.repository.ts';
import { findTicketPeople, searchTicketIds, selectTicketTitles, type TicketPeople } from './ticket-state.repository.ts';

declare module '../automations/definitions/subject.ts' {
  interface AutomationRecords {
    ticket: TicketRow & TicketPeople;
  }
}

export const ticketSubject: SubjectDefinition = {
  type: 'ticket',
  icon: 'help-buoy',
  tone: 'violet',
  label: { en: 'Request', es: 'Solicitud' },
  singularName: { en: 'request', es: 'solicitud' },
  pluralName: { en: 'requests', es: 'solicitudes' },
  searchPrompt: { en: 'Check by title or number', es: 'Comprobar por título o número' },
  relatedRecordTypes: [],
  lockRecords: findTicketForUpdate,
  findState: async (context, { id }) => {
    const row = await findTicketRow(context, id);
    const people = await findTicketPeople(context, id);
    return row && people && { records: { ticket: { ...row, ...people } } };
  },
  listSummaries: async (context, ids) =>
    (await selectTicketTitles(context, ids)).map(({ id, title, number }) => ({
      id,
      title,
      subtitle: { en: `Request #${number}`, es: `Solicitud #${number}` },
    })),
  searchIds: searchTicketIds,
};

export const ticketVariables = [
  defineVariable({
    name: 'raiser.firstName',
    recordType: 'ticket',
    label: { en: 'Raiser’s first name', es: 'Nombre de quien la abrió' },
    getValue: ({ raiserName }) => getFirstName(raiserName),
  }),
  defineVariable({
    name: 'request.title',
    recordType: 'ticket',
    label: { en: 'Request title', es: 'Título de la solicitud' },
    getValue: ({ title }) => title,
  }),
  defineVariable({
    name: 'request.number',
    recordType: 'ticket',
    label: { en: 'Request number', es: 'Número de la solicitud' },
    getValue: ({ number }) => String(number),
  }),
];

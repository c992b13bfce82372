import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import type { SubjectDefinition } from '../automations/definitions/subject.ts';
import { defineVariable, getFirstName } from '../automations/definitions/variable.ts';
import { findMember } from '../members/members.repository.ts';
import type { Member } from '../members/members.schemas.ts';
import { searchMemberIds, selectMemberNames } from './member-names.repository.ts';
import { ROLE_LABELS } from './member.conditions.ts';

declare module '../automations/definitions/subject.ts' {
  interface AutomationRecords {
    member: Member;
  }
}

export const memberSubject: SubjectDefinition = {
  type: 'member',
  icon: 'person',
  tone: 'teal',
  label: { en: 'Colleague', es: 'Persona del equipo' },
  singularName: { en: 'colleague', es: 'persona' },
  pluralName: { en: 'colleagues', es: 'personas' },
  searchPrompt: { en: 'Check a colleague by name', es: 'Comprobar a alguien por su nombre' },
  relatedRecordTypes: [],
  // No action changes the member's row, so runs only need to be serialized with each other.
  lockRecords: (context, id) => acquireAdvisoryLock(context, `member-automations:${id}`),
  findState: async (context, { id }) => {
    const member = await findMember(context, id);
    return member && { records: { member } };
  },
  listSummaries: async (context, ids) =>
    (await selectMemberNames(context, ids)).map(({ id, name, role }) => ({
      id,
      title: name,
      subtitle: ROLE_LABELS[role],
    })),
  searchIds: searchMemberIds,
};

export const memberVariables = [
  defineVariable({
    name: 'member.firstName',
    recordType: 'member',
    label: { en: 'Colleague’s first name', es: 'Nombre de la persona' },
    getValue: ({ name }) => getFirstName(name),
  }),
  defineVariable({
    name: 'member.name',
    recordType: 'member',
    label: { en: 'Colleague’s full name', es: 'Nombre completo de la persona' },
    getValue: ({ name }) => name,
  }),
];

import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';
import { type MemberSummary, selectMemberSummaries } from '../automations/automation-members.repository.ts';
import type { Explanation } from '../automations/automations.schemas.ts';
import type { OptionSource } from '../automations/definitions/registry.ts';
import { hasRole } from '../members/members.policy.ts';
import { selectNamedOptions } from './options.repository.ts';

const DISABLED_TEXT = { en: '{{member}}’s account is disabled', es: 'La cuenta de {{member}} está desactivada' };
const NO_ACCESS_TEXT = { en: '{{member}} has no inbox access', es: '{{member}} no tiene acceso a la bandeja' };

function findMemberProblem(member: MemberSummary, minimumRole: MemberRole): Explanation | undefined {
  if (member.status !== 'active') return { text: DISABLED_TEXT, memberId: member.id };
  return hasRole(member, minimumRole) ? undefined : { text: NO_ACCESS_TEXT, memberId: member.id };
}

function createMemberSource(name: string, minimumRole: 'member' | 'agent'): OptionSource {
  return {
    name,
    deletionText: { en: 'Someone it names has left', es: 'Alguien a quien nombra ya no está' },
    listOptions: async (context) =>
      (await selectMemberSummaries(context)).map((member) => ({
        value: member.id,
        label: member.name,
        problem: findMemberProblem(member, minimumRole),
      })),
  };
}

export const companyOptionSources: OptionSource[] = [
  createMemberSource('members', 'member'),
  createMemberSource('agents', 'agent'),
  {
    name: 'teams',
    deletionText: { en: 'Its team was deleted', es: 'Su equipo se eliminó' },
    listOptions: (context) => selectNamedOptions(context, 'teams'),
  },
  {
    name: 'tags',
    deletionText: { en: 'Its tag was deleted', es: 'Su etiqueta se eliminó' },
    listOptions: (context) => selectNamedOptions(context, 'tags'),
  },
];

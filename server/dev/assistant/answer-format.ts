import type { Language } from '../../src/modules/assistant/assistant.schemas.ts';

/** The fields that the stand-in reads from the tools' outputs. */
export interface ToolOutput {
  error?: string;
  message?: string;
  items?: { name?: string }[];
  hasMore?: boolean;
  name?: string;
  workedMinutes?: number;
  scheduledMinutes?: number;
}

type Texts = Record<Language, string>;

/** The singular and plural of what each list tool returns. */
const ITEM_NOUNS: Record<string, Record<Language, [string, string]>> = {
  get_schedule: { en: ['thing on your schedule', 'things on your schedule'], es: ['cita o turno', 'citas y turnos'] },
  list_requests: { en: ['open request', 'open requests'], es: ['solicitud abierta', 'solicitudes abiertas'] },
  list_courses: { en: ['course to finish', 'courses to finish'], es: ['curso pendiente', 'cursos pendientes'] },
  list_follow_ups: { en: ['follow-up', 'follow-ups'], es: ['seguimiento', 'seguimientos'] },
  list_waiting_customers: {
    en: ['customer waiting', 'customers waiting'],
    es: ['cliente en espera', 'clientes en espera'],
  },
  find_contacts: { en: ['matching contact', 'matching contacts'], es: ['contacto así', 'contactos así'] },
  find_documents: { en: ['matching document', 'matching documents'], es: ['documento así', 'documentos así'] },
};

export function formatHelp(intents: { example?: Texts }[], language: Language): string {
  const heading = { en: 'I only understand requests like these:', es: 'Solo entiendo peticiones como estas:' };
  const examples = intents.flatMap(({ example }) => (example ? `• ${example[language]}` : []));
  return [heading[language], ...examples.reverse()].join('\n');
}

function formatError({ error, message = '' }: ToolOutput): Texts {
  if (message.includes('ambiguous')) {
    return { en: 'Several people match. Use the full name.', es: 'Hay varias personas así. Usa el nombre completo.' };
  }
  if (message.includes('future')) return { en: 'That time has already passed.', es: 'Esa hora ya ha pasado.' };
  return error === 'not_found'
    ? { en: 'I couldn’t find that person or their conversation.', es: 'No encontré a esa persona o su conversación.' }
    : { en: 'I couldn’t use those details. Try other words.', es: 'No pude usar esos datos. Prueba de otra forma.' };
}

function formatMinutes(minutes = 0): string {
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(' 0 min', '');
}

function formatResult({ name, workedMinutes, scheduledMinutes }: ToolOutput): Texts {
  if (name) return { en: `Here’s a draft for ${name}.`, es: `Aquí tienes un borrador para ${name}.` };
  if (workedMinutes === undefined) return { en: 'Does this look right?', es: '¿Está bien así?' };

  const [worked, scheduled] = [formatMinutes(workedMinutes), formatMinutes(scheduledMinutes)];
  return {
    en: `You have worked ${worked} of the week’s ${scheduled} scheduled.`,
    es: `Has trabajado ${worked} de las ${scheduled} previstas en la semana.`,
  };
}

export function formatToolOutput(toolName: string, output: ToolOutput, language: Language): string {
  if (output.error) return formatError(output)[language];
  const nouns = ITEM_NOUNS[toolName]?.[language];
  if (!output.items || !nouns) return formatResult(output)[language];

  const itemCount = output.items.length;
  const noun = itemCount === 1 ? nouns[0] : nouns[1];
  if (itemCount === 0) return { en: `You have no ${noun}.`, es: `No tienes ${noun}.` }[language];
  const quantity = `${itemCount}${output.hasMore ? '+' : ''} ${noun}`;
  return { en: `You have ${quantity}.`, es: `Tienes ${quantity}.` }[language];
}

import type { Language } from '../../src/modules/assistant/assistant.schemas.ts';
import { capitalizeText, trimPhrase } from './phrases.ts';
import { type LocalTime, parseDateAndTime, parseDateRange, removeTimePhrases } from './time-phrases.ts';
import type { ToolOutput } from './answer-format.ts';

type ToolInput = Record<string, unknown>;

interface Intent {
  toolName: string;
  pattern: RegExp;
  /** Listed when no intent matches. */
  example?: Record<Language, string>;
  buildInput: (match: { question: string; groups: Record<string, string | undefined>; now: LocalTime }) => ToolInput;
  findSecondCall?: (output: ToolOutput, input: ToolInput) => { toolName: string; input: ToolInput } | undefined;
}

function getCategoryName(question: string): string {
  if (/printer|laptop|computer|wi-?fi|password|tablet|impresora|portátil|contraseña/i.test(question)) return 'IT';
  return /holiday|payslip|contract|vacaciones|nómina|contrato/i.test(question) ? 'People' : 'Facilities';
}

/** The first match wins, so commands precede the questions that share their words. */
export const INTENTS: Intent[] = [
  {
    toolName: 'propose_note',
    pattern: /^(?:add a note|añade una nota) (?:to|on|for|about|a|sobre) (?<contact>.+?)(?::| that| que) (?<text>.+)/is,
    example: { en: 'Add a note to Tom: prefers mornings', es: 'Añade una nota a Tom: prefiere las mañanas' },
    buildInput: ({ groups }) => ({ contact: groups.contact, text: capitalizeText(groups.text ?? '') }),
  },
  {
    toolName: 'propose_message',
    pattern: /^(?:message|tell(?! me)|dile a|escribe a) (?<colleague>.+?)(?::| that| que) (?<text>.+)/is,
    example: { en: 'Tell Daniel that the van is here', es: 'Dile a Daniel que ya llegó la furgoneta' },
    buildInput: ({ groups }) => ({ colleague: groups.colleague, text: capitalizeText(groups.text ?? '') }),
  },
  {
    toolName: 'propose_request',
    pattern: /^(?:raise a request|crea una solicitud)(?::| about| for| sobre)? (?<title>.+)/is,
    example: { en: 'Raise a request: the printer is jammed', es: 'Crea una solicitud: la impresora no funciona' },
    buildInput: ({ question, groups }) => ({
      title: capitalizeText(groups.title ?? ''),
      category: getCategoryName(question),
    }),
    findSecondCall: ({ message = '' }, input) => {
      const category = /^category: .*?"(.+?)"/.exec(message)?.[1];
      return category ? { toolName: 'propose_request', input: { ...input, category } } : undefined;
    },
  },
  {
    toolName: 'propose_follow_up',
    pattern:
      /^(?:(?:remind me to |set a )?follow[ -]up (?:with|for)|haz (?:un )?seguimiento (?:a|de|con)) (?<contact>.+)/i,
    example: { en: 'Follow up with Tom on Friday at 10', es: 'Haz seguimiento a Tom el viernes a las 10' },
    buildInput: ({ question, groups, now }) => ({
      contact: trimPhrase(removeTimePhrases(groups.contact ?? '')),
      ...parseDateAndTime(question, now),
    }),
  },
  {
    toolName: 'propose_event',
    pattern: /^(?:schedule|book|programa|(?:put|add|pon|añade)(?=.*calendar)) (?<title>.+)/i,
    example: { en: 'Schedule a fitting on Thursday at 2', es: 'Programa un montaje el jueves a las 2' },
    buildInput: ({ question, groups, now }) => {
      const title = removeTimePhrases(groups.title ?? '').replace(/\b\w+ (?:my calendar|mi calendario)/i, '');
      return { title: capitalizeText(trimPhrase(title)), ...parseDateAndTime(question, now) };
    },
  },
  {
    toolName: 'draft_reply',
    pattern:
      /(?:draft a reply|redacta una respuesta) (?:to|for|a|para) (?<contact>.+?)(?:(?::| saying) (?<text>.+))?$/is,
    example: { en: 'Draft a reply to Tom', es: 'Redacta una respuesta para Tom' },
    buildInput: ({ groups }) => ({ contact: trimPhrase(groups.contact), guidance: groups.text }),
  },
  {
    toolName: 'list_waiting_customers',
    pattern: /draft a reply|redacta una respuesta/i,
    buildInput: () => ({ filter: 'all' }),
    findSecondCall: ({ items = [] }) => items[0] && { toolName: 'draft_reply', input: { contact: items[0].name } },
  },
  {
    toolName: 'find_documents',
    pattern: /(?:documents?|documentos?) (?:(?:about|on|called|sobre|de) )?(?<search>.+)/i,
    example: { en: 'Find documents about price', es: 'Busca documentos sobre precios' },
    buildInput: ({ groups }) => ({ search: trimPhrase(groups.search) }),
  },
  {
    toolName: 'list_waiting_customers',
    pattern: /waiting|espera/i,
    buildInput: () => ({ filter: 'all' }),
  },
  {
    toolName: 'find_contacts',
    pattern: /(?:^find|^look up|who is|^busca a|quién es) (?:(?:the )?contact )?(?<search>.+)/i,
    example: { en: 'Who is Tom Becker?', es: '¿Quién es Tom Becker?' },
    buildInput: ({ groups }) => ({ search: trimPhrase(groups.search) }),
  },
  {
    toolName: 'list_follow_ups',
    pattern: /follow[ -]?up|seguimiento/i,
    example: { en: 'Who do I need to follow up with?', es: '¿Qué seguimientos tengo?' },
    buildInput: () => ({}),
  },
  {
    toolName: 'get_hours',
    pattern: /hours|horas/i,
    example: { en: 'How many hours have I worked?', es: '¿Cuántas horas he trabajado?' },
    buildInput: ({ question, now }) => ({ date: parseDateRange(question, now).fromDate }),
  },
  {
    toolName: 'list_requests',
    pattern: /requests|solicitudes/i,
    example: { en: 'Show my requests', es: 'Muestra mis solicitudes' },
    buildInput: ({ question }) => ({ filter: /assigned|asignad/i.test(question) ? 'assigned' : 'raised' }),
  },
  {
    toolName: 'list_courses',
    pattern: /course|training|curso|formación/i,
    example: { en: 'Which courses are due?', es: '¿Qué cursos tengo pendientes?' },
    buildInput: () => ({}),
  },
  {
    toolName: 'get_schedule',
    pattern:
      /my (?:day|week)|schedule|calendar|shift|meeting|today|tomorrow|mi (?:día|semana)|agenda|turno|hoy|mañana/i,
    example: { en: 'Plan my day', es: 'Organiza mi día' },
    buildInput: ({ question, now }) => ({ ...parseDateRange(question, now) }),
  },
];

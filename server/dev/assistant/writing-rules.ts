import type { Language } from '../../src/modules/assistant/assistant.schemas.ts';
import type { WritingMaterial, WritingParameters } from '../../src/modules/assistant/prompts.ts';
import { capitalizeText } from './phrases.ts';

/** Drafts are built from these phrases, and nothing else can be translated. */
const PHRASES = {
  greeting: { en: 'Hi ', es: 'Hola ' },
  formalGreeting: { en: 'Dear ', es: 'Estimado/a ' },
  thanks: { en: 'thanks for your message.', es: 'gracias por tu mensaje.' },
  apology: { en: 'I’m sorry about that. Could you send a photo?', es: 'Lo siento. ¿Puedes enviarnos una foto?' },
  price: { en: 'I’ll check the price and send you a quote.', es: 'Consulto el precio y te envío un presupuesto.' },
  order: { en: 'I’ll check on your order and confirm the date.', es: 'Reviso tu pedido y te confirmo la fecha.' },
  other: { en: 'I’ll look into it and get back to you.', es: 'Lo reviso y te digo algo.' },
  friendlyClosing: { en: 'Happy to help with anything else!', es: '¡Aquí estamos para lo que necesites!' },
  formalClosing: { en: 'Kind regards,', es: 'Atentamente,' },
};

function detectLanguage(text: string): Language {
  return /[¿¡]|\b(?:hola|gracias|pedido|buenos días)\b/i.test(text) ? 'es' : 'en';
}

function listCustomerTexts({ messages }: WritingMaterial): string[] {
  return messages.filter(({ from }) => from === 'customer').map(({ text }) => text);
}

function selectTopicPhrase(text: string): Record<Language, string> {
  if (/broken|damage|scratch|crack|\brot[oa]\b|dañ/i.test(text)) return PHRASES.apology;
  if (/price|quote|cost|how much|precio|presupuesto|cuesta/i.test(text)) return PHRASES.price;
  return /order|deliver|ready|pedido|entrega/i.test(text) ? PHRASES.order : PHRASES.other;
}

function draftReply({ guidance }: WritingParameters, material: WritingMaterial): string {
  const customerTexts = listCustomerTexts(material);
  const language = detectLanguage(customerTexts.join(' '));
  const [firstName = ''] = material.customerName.split(' ');
  const body = guidance
    ? capitalizeText(guidance).replace(/(?<![.!?])$/, '.')
    : selectTopicPhrase(customerTexts.at(-1) ?? '')[language];
  return `${PHRASES.greeting[language]}${firstName}, ${PHRASES.thanks[language]} ${body}`;
}

function summarizeThread({ language }: WritingParameters, material: WritingMaterial): string {
  const { customerName, messages } = material;
  const [firstText = '', lastText = ''] = [listCustomerTexts(material)[0], messages.at(-1)?.text];
  const opening = { en: `${customerName} wrote: “${firstText}”`, es: `${customerName} escribió: «${firstText}»` };
  const latest = { en: `The latest message says: “${lastText}”`, es: `El último mensaje dice: «${lastText}»` };
  const state =
    messages.at(-1)?.from === 'customer'
      ? { en: 'They are waiting for a reply.', es: 'Espera una respuesta.' }
      : { en: 'The team has replied.', es: 'El equipo ya respondió.' };
  const paragraphs = messages.length > 1 ? [opening, latest, state] : [opening, state];
  return paragraphs.map((texts) => texts[language]).join('\n\n');
}

function rewriteDraft({ style, memberName }: WritingParameters, { draft = '' }: WritingMaterial): string {
  const language = detectLanguage(draft);
  if (style === 'friendly') return `${draft} ${PHRASES.friendlyClosing[language]}`;
  if (style === 'short') return draft.split(`${PHRASES.thanks[language]} `).at(-1) ?? draft;

  const formalDraft = draft.replace(PHRASES.greeting[language], PHRASES.formalGreeting[language]);
  return `${formalDraft}\n\n${PHRASES.formalClosing[language]}\n${memberName}`;
}

function translateDraft({ target, language }: WritingParameters, material: WritingMaterial): string {
  const { draft = '' } = material;
  const customerLanguage = detectLanguage(listCustomerTexts(material).join(' '));
  const targetLanguage = target === 'en' || target === 'es' ? target : customerLanguage;
  const sourceLanguage = detectLanguage(draft);
  const translation = Object.values(PHRASES).reduce(
    (text, phrase) => text.replace(phrase[sourceLanguage], phrase[targetLanguage]),
    draft,
  );
  if (translation !== draft || sourceLanguage === targetLanguage) return translation;
  return {
    en: 'I can draft, rewrite and summarize, but I can only translate my own drafts.',
    es: 'Puedo redactar, reescribir y resumir, pero solo sé traducir mis propios borradores.',
  }[language];
}

const WRITERS = { draft: draftReply, summarize: summarizeThread, rewrite: rewriteDraft, translate: translateDraft };

export function generateWriting(parameters: WritingParameters, material: WritingMaterial): string {
  return WRITERS[parameters.task](parameters, material);
}

import { setImmediate } from 'node:timers/promises';
import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';
import { MAX_ADDRESS_COUNT } from '../../contacts/contacts.schemas.ts';
import {
  assertRowCountAllowed,
  buildAddressCells,
  buildAddressHeaders,
  createMalformedFileError,
  type Table,
} from './table.ts';

const CARD_COUNT_PER_YIELD = 250;
// vCard 2.1, which Android exports, continues a quoted-printable value after a trailing "=".
const CONTINUED_PROPERTY_PATTERN = /^[^:\n]{0,200}QUOTED-PRINTABLE(?:.*=\n)+/gim;

interface CardProperty {
  /** The TYPE parameters, such as "cell voice". */
  label: string;
  value: string;
}

interface Card {
  name: string;
  org: string;
  categories: string;
  phones: CardProperty[];
  emails: CardProperty[];
}

/** Returns the preferred property first. */
function listProperties(card: VCard, propertyName: string): CardProperty[] {
  return [card.data[propertyName] ?? []]
    .flat()
    .filter((property) => Boolean(property.valueOf()))
    .map((property) => {
      const { type = [], pref, encoding, charset = 'utf-8' } = property.toJSON()[1];
      const value = /quoted-printable/i.test(String([encoding, type]))
        ? iconv.decode(decodeQuotedPrintable(property.valueOf()), String(charset))
        : property.valueOf();
      return { label: [type].flat().join(' '), value: value.trim(), isPreferred: property.is('pref') || pref === '1' };
    })
    .toSorted((first, second) => Number(second.isPreferred) - Number(first.isPreferred));
}

function unescapeText(text: string): string {
  return text.replace(/\\(.)/g, (_match, character: string) => (/n/i.test(character) ? ' ' : character)).trim();
}

function getFirstValue(card: VCard, propertyName: string): string {
  return listProperties(card, propertyName)[0]?.value ?? '';
}

function listComponents(card: VCard, propertyName: string): string[] {
  return getFirstValue(card, propertyName)
    .split(/(?<!\\);/)
    .map(unescapeText);
}

function parseCard(cardText: string): Card {
  const unfoldedText = cardText.replace(CONTINUED_PROPERTY_PATTERN, (lines) => lines.replaceAll('=\n', ''));
  const card = new VCard().parse(unfoldedText.replaceAll('\n', VCard.EOL));
  const [lastName, firstName, middleName] = listComponents(card, 'n');
  return {
    name: unescapeText(getFirstValue(card, 'fn')) || [firstName, middleName, lastName].filter(Boolean).join(' '),
    org: listComponents(card, 'org')[0] ?? '',
    categories: unescapeText(getFirstValue(card, 'categories')),
    phones: listProperties(card, 'tel').filter(({ label }) => !label.includes('fax')),
    emails: listProperties(card, 'email'),
  };
}

// One column past the limit, so that a card with too many addresses is rejected and not truncated.
function getAddressCount(cards: Card[], key: 'phones' | 'emails'): number {
  const addressCount = cards.reduce((maxCount, card) => Math.max(maxCount, card[key].length), 0);
  return Math.min(addressCount, MAX_ADDRESS_COUNT + 1);
}

function convertToTable(cards: Card[]): Table {
  const phoneCount = getAddressCount(cards, 'phones');
  const emailCount = getAddressCount(cards, 'emails');
  return {
    headers: [
      'Name',
      'Company',
      ...buildAddressHeaders('Phone', phoneCount),
      ...buildAddressHeaders('Email', emailCount),
      'Tags',
    ],
    rows: cards.map(({ name, org, phones, emails, categories }, index) => ({
      rowNumber: index + 1,
      cells: [
        name,
        org,
        ...buildAddressCells(phones, phoneCount),
        ...buildAddressCells(emails, emailCount),
        categories,
      ],
    })),
  };
}

/** Returns one row per card. `text` has LF line endings. */
export async function parseVcards(text: string): Promise<Table> {
  const cardTexts = text.trim().split(/^(?=BEGIN:VCARD)/im);
  assertRowCountAllowed(cardTexts.length);

  const cards: Card[] = [];
  for (const cardText of cardTexts) {
    try {
      cards.push(parseCard(cardText));
    } catch {
      throw createMalformedFileError(cards.length + 1, 'expected a complete vCard of version 2.1, 3.0 or 4.0.');
    }
    if (cards.length % CARD_COUNT_PER_YIELD === 0) await setImmediate();
  }
  return convertToTable(cards);
}

import { t } from 'i18next';

/** The English texts that the server stores in place of an erased member's name and their requests' titles. */
const TEXT_KEYS_BY_PLACEHOLDER = new Map<unknown, 'account.erasedMember' | 'tickets.erasedTitle'>([
  ['Deleted member', 'account.erasedMember'],
  ['Deleted request', 'tickets.erasedTitle'],
]);

const NAME_PROPERTY_PATTERN = /^name$|^title$|Name$/;

/** Translates the placeholders among the names and titles of a response or a socket event, at any depth. Mutates `data`. */
export function translateErasurePlaceholders<TData>(data: TData): TData {
  if (typeof data !== 'object' || data === null) return data;

  for (const [propertyName, value] of Object.entries(data)) {
    const textKey = TEXT_KEYS_BY_PLACEHOLDER.get(value);
    if (textKey && NAME_PROPERTY_PATTERN.test(propertyName)) Object.assign(data, { [propertyName]: t(textKey) });
    else translateErasurePlaceholders(value);
  }
  return data;
}

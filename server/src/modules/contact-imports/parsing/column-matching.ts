import type { ContactField } from '../../contact-fields/contact-fields.schemas.ts';
import type { StandardTarget } from '../contact-imports.schemas.ts';
import { findLabel, foldText } from './cell-text.ts';

/** English and Spanish headers, including those of Google's and Outlook's exports. */
const HEADERS_BY_TARGET: Record<Exclude<StandardTarget, 'ignore'>, string> = {
  name: `name, full name, display name, contact, contact name, customer, customer name, client, client name,
    nombre, nombre completo, nombre y apellidos, nombre y apellido, nombre del contacto, contacto, cliente`,
  firstName: 'first name, given name, forename, nombres, nombre de pila, primer nombre',
  middleName: 'middle name, additional name, segundo nombre',
  lastName: `last name, family name, surname,
    apellido, apellidos, primer apellido, segundo apellido, apellido paterno, apellido materno`,
  org: `company, company name, org, organization, organisation, organization name, organisation name, business name,
    account name, empresa, nombre de la empresa, compañía, organización, razón social`,
  phone: `phone, phones, phone number, phone no, phone value, telephone, telephone number, tel, primary phone,
    other phone, teléfono, teléfonos, número de teléfono, teléfono principal, otro teléfono, tlf, telf, tfno`,
  mobilePhone: `mobile, mobile phone, mobile number, mobile phone number, cell, cell phone, whatsapp,
    móvil, teléfono móvil, celular, teléfono celular`,
  workPhone: 'work phone, business phone, office phone, teléfono del trabajo, teléfono de trabajo, teléfono de oficina',
  homePhone: 'home phone, teléfono particular, teléfono de casa',
  email: `email, emails, mail, email address, email value, primary email, secondary email, work email, personal email,
    correo, correo electrónico, dirección de correo, dirección de correo electrónico, dirección del correo electrónico`,
  addressLabel: 'phone label, phone type, email label, email type',
  tags: 'tag, tags, labels, categories, groups, group membership, etiqueta, etiquetas, categorías, grupos',
  stage: 'stage, lifecycle stage, etapa, fase',
  owner: 'owner, contact owner, owner email, responsable, propietario',
};

const SINGLE_COLUMN_TARGETS = new Set<string>(['name', 'org', 'stage', 'owner']);
const ADDRESS_TARGETS = new Set<string | undefined>(['phone', 'email']);

/** Keeps only letters, so that "E-mail 2 - Value" equals "email value". */
function normalizeHeader(header: string): string {
  return foldText(header).replace(/\P{L}/gu, '');
}

const TARGETS_BY_HEADER = new Map(
  Object.entries(HEADERS_BY_TARGET).flatMap(([target, headers]) =>
    headers.split(',').map((header) => [normalizeHeader(header), target] as const),
  ),
);

export function findStandardTarget(header: string): string | undefined {
  return TARGETS_BY_HEADER.get(normalizeHeader(header));
}

function matchHeaders(headers: string[], fields: ContactField[]): string[] {
  const fieldNames = fields.map(({ name }) => name);
  return headers.map((header, index) => {
    // An export repeats a header when a custom field is named like a standard column, which comes first.
    const fieldName = headers.lastIndexOf(header) === index ? findLabel(fieldNames, header) : undefined;
    return fields.find(({ name }) => name === fieldName)?.id ?? findStandardTarget(header) ?? 'ignore';
  });
}

/** Returns one target per header. */
export function matchColumns(headers: string[], fields: ContactField[]): string[] {
  const targets = matchHeaders(headers, fields);
  const isFirstNameMissing = targets.includes('lastName') && !targets.includes('firstName');

  return targets.map((target, index) => {
    if (target === 'name' && isFirstNameMissing && /^(name|nombre)$/i.test(headers[index] ?? '')) return 'firstName';
    if (target === 'addressLabel' && !ADDRESS_TARGETS.has(targets[index + 1])) return 'ignore';
    return SINGLE_COLUMN_TARGETS.has(target) && targets.indexOf(target) < index ? 'ignore' : target;
  });
}

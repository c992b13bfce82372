import iconv from 'iconv-lite';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createTestImport,
  importTestContact,
  postImport,
  previewTestImport,
} from '../factories/contact-import.factory.ts';
import { createTestContactField } from '../factories/contact.factory.ts';
import { createTestImage } from '../factories/file.factory.ts';

const CLEAN_CSV = 'Name,Company,Phone,Email\nIñaki O’Neill,Café Olmo,07700 900123,inaki@example.com\n';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('import files', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['UTF-16LE', iconv.encode(CLEAN_CSV, 'utf-16le', { addBOM: true })],
    ['UTF-16BE', iconv.encode(CLEAN_CSV, 'utf-16be', { addBOM: true })],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['its first accent after 300 kB', CLEAN_CSV.replace('\n', `\n${' '.repeat(300_000)}\n`)],
    ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')}`],
    ['a title', `Customers, January, 2027\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['uppercase', CLEAN_CSV.replace(/^.*|inaki@/g, (text) => text.toUpperCase())],
    [
      'Spanish headers',
      'Nombre;Apellidos;Empresa;Teléfono;Correo electrónico\nIñaki;O’Neill;Café Olmo;07700 900123;inaki@example.com',
    ],
    [
      "Google's headers",
      'First Name,Last Name,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nIñaki,O’Neill,Café Olmo,* myContacts,* Work,inaki@example.com,Mobile,+44 7700 900123 ::: 07700900123',
    ],
    [
      "Outlook's headers",
      'First Name,Last Name,Company,Business Fax,Mobile Phone,E-mail Address,E-mail Type,E-mail Display Name\nIñaki,O’Neill,Café Olmo,020 7946 0000,07700 900123,inaki@example.com,SMTP,Iñaki (inaki@example.com)',
    ],
    [
      'vCard 2.1',
      'BEGIN:VCARD\r\nVERSION:2.1\r\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:O=E2=80=99Neill;I=C3=\r\n=B1aki;;;\r\nORG:Café Olmo\r\nTEL;CELL:07700900123\r\nEMAIL;HOME:inaki@example.com\r\nEND:VCARD\r\n',
    ],
    [
      'vCard 3.0',
      'BEGIN:VCARD\nVERSION:3.0\nFN:Iñaki O’\n Neill\nN:\nORG:Café Olmo;Sales\nTEL;TYPE=FAX:020 7946 0000\nTEL;type=CELL:07700 900123\nitem1.EMAIL;type=INTERNET:inaki@example.com\nEND:VCARD',
    ],
    [
      'vCard 4.0',
      'BEGIN:VCARD\nVERSION:4.0\nFN:Iñaki O’Neill\nORG:Café Olmo\nTEL;VALUE=uri;TYPE="cell,voice":tel:+44-7700-900123\nEMAIL:inaki@example.com\nEND:VCARD',
    ],
  ])('reads the same contact from a file with %s', async (_description, content) => {
    const contact = await importTestContact(company.agent, content);

    expect(contact).toMatchObject({
      name: 'Iñaki O’Neill',
      org: 'Café Olmo',
      phones: [{ value: '+447700900123' }],
      emails: [{ value: 'inaki@example.com' }],
      tagIds: [],
    });
  });

  it("makes a vCard's preferred phone the primary one", async () => {
    const content =
      'BEGIN:VCARD\nVERSION:3.0\nFN:Tom\nTEL;TYPE=WORK:020 7946 0000\nTEL;TYPE=CELL,PREF:07700 900123\nEND:VCARD';

    const { phones } = await importTestContact(company.agent, content);

    expect(phones).toEqual([
      { value: '+447700900123', label: 'mobile' },
      { value: '+442079460000', label: 'work' },
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await previewTestImport(company.agent, 'Leads\n\nName,Notes\nTom,"one\ntwo"\n\nAna,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('keeps the first row of a file without a header', async () => {
    const { rows } = await previewTestImport(company.agent, 'Tom,Customer,tom@example.com\nAna,Lead,ana@example.com', {
      targets: ['name', 'stage', 'email'],
    });

    expect(rows.map(({ name }) => name)).toEqual(['Tom', 'Ana']);
  });

  it('accepts 50,000 rows', async () => {
    const { rowCount } = await createTestImport(company.agent, `Name\n${'"Becker, Tom"\n'.repeat(50_000)}`);

    expect(rowCount).toBe(50_000);
  });

  it.each([
    ['import_row_limit_exceeded', () => `Name\n${'Tom\n'.repeat(50_001)}`],
    ['import_column_limit_exceeded', () => `Name${',Extra'.repeat(300)}\nTom`],
    ['import_file_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
    ['import_file_empty', () => 'Name,Email\n,\n'],
    ['import_file_unsupported', () => createTestImage(10, 10).toBuffer()],
  ])('refuses a file with %s', async (expectedCode, createContent) => {
    const response = await postImport(company.agent, await createContent());

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['an unclosed quote', 'Name,Company\nAna,Olmo\nTom,"Becker\nEva,Linden', 3],
    ['an incomplete card', 'BEGIN:VCARD\nVERSION:3.0\nFN:Ana\nEND:VCARD\nBEGIN:VCARD\nVERSION:3.0\nFN:Tom', 2],
  ])('names the row of %s', async (_description, content, rowNumber) => {
    const response = await postImport(company.agent, content);

    expect(response.body).toMatchObject({ code: 'import_file_malformed', details: { rowNumber } });
  });
});

describe('imported custom fields', () => {
  it.each([
    ['date', '2026-02-01', {}, '2026-02-01'],
    ['date', '25/02/2026', {}, '2026-02-25'],
    ['date', 'Feb 1, 2026', {}, '2026-02-01'],
    ['date', '1 de abril de 2026', {}, '2026-04-01'],
    ['date', '01/02/2026', { dateOrder: 'dayFirst' }, '2026-02-01'],
    ['date', '01/02/2026', { dateOrder: 'monthFirst' }, '2026-01-02'],
    ['number', '1.234,5', {}, 1234.5],
    ['number', '£1,234.50', {}, 1234.5],
    ['number', '1.275E+01', {}, 12.75],
    ['number', '-0.125', {}, -0.125],
    ['number', '1.234', { decimalSeparator: 'comma' }, 1234],
    ['number', '1.234', { decimalSeparator: 'point' }, 1.234],
    ['choice', 'NET 30', {}, 'Net 30'],
  ])('reads the %s %s with the formats %j', async (type, cell, formats, expectedValue) => {
    const field = await createTestContactField(company, {
      name: 'Extra',
      type,
      choices: type === 'choice' ? ['Net 30', 'Net 60'] : [],
    });

    const contact = await importTestContact(company.agent, `Name;extra\nTom;${cell}`, formats);

    expect(contact.customFields).toEqual({ [field.id]: expectedValue });
  });

  it.each([
    ['date', '01/02/2026', 'ambiguous_date'],
    ['date', '25/02/26', 'invalid_date'],
    ['date', '2026-02-30', 'invalid_date'],
    ['number', '1,234', 'ambiguous_number'],
    ['number', '12 chairs', 'invalid_number'],
    ['choice', 'Net 90', 'invalid_choice'],
  ])('rejects the %s %s as %s', async (type, value, reason) => {
    await createTestContactField(company, {
      name: 'Extra',
      type,
      choices: type === 'choice' ? ['Net 30', 'Net 60'] : [],
    });

    const { rows } = await previewTestImport(company.agent, `Name;Extra\nTom;${value}`);

    expect(rows[0].rejection).toEqual({ reason, value });
  });
});

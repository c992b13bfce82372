import { downloadZip } from 'client-zip';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

interface PackagePart {
  name: string;
  xml: string;
  /** Follows MIME_PREFIX. A relationships part has none. */
  mimeSuffix?: string;
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function createRelationshipsXml(type: string, target: string): string {
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_URL}/${type}" Target="${target}"/></Relationships>`;
}

/** Zips the parts of an Office Open XML file. */
async function createOfficePackage(mainPart: PackagePart, otherParts: PackagePart[] = []): Promise<Buffer> {
  const overrides = [mainPart, ...otherParts].map(({ name, mimeSuffix }) =>
    mimeSuffix ? `<Override PartName="/${name}" ContentType="${MIME_PREFIX}.${mimeSuffix}"/>` : '',
  );
  const contentTypesXml = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    ${overrides.join('')}</Types>`;
  const parts = [
    { name: '[Content_Types].xml', xml: contentTypesXml },
    { name: '_rels/.rels', xml: createRelationshipsXml('officeDocument', mainPart.name) },
    mainPart,
    ...otherParts,
  ];
  const entries = parts.map(({ name, xml }) => ({ name, input: `<?xml version="1.0" encoding="UTF-8"?>${xml}` }));
  return Buffer.from(await downloadZip(entries).arrayBuffer());
}

function createCellXml(value: string | number): string {
  return typeof value === 'number'
    ? `<c><v>${value}</v></c>`
    : `<c t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

export function createSpreadsheet(rows: (string | number)[][]): Promise<Buffer> {
  const namespace = `xmlns="${SCHEMA_URL}/spreadsheetml/2006/main"`;
  const rowsXml = rows.map((cells) => `<row>${cells.map(createCellXml).join('')}</row>`).join('');
  const workbookXml = `<workbook ${namespace} xmlns:r="${RELATIONSHIP_URL}">
    <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`;
  const sheetXml = `<worksheet ${namespace}>
    <cols><col min="1" max="6" width="26" customWidth="1"/></cols><sheetData>${rowsXml}</sheetData></worksheet>`;

  return createOfficePackage(
    { name: 'xl/workbook.xml', xml: workbookXml, mimeSuffix: 'spreadsheetml.sheet.main+xml' },
    [
      { name: 'xl/_rels/workbook.xml.rels', xml: createRelationshipsXml('worksheet', 'worksheets/sheet1.xml') },
      { name: 'xl/worksheets/sheet1.xml', xml: sheetXml, mimeSuffix: 'spreadsheetml.worksheet+xml' },
    ],
  );
}

function createParagraphXml(text: string, fontSizePoints: number): string {
  return `<w:p><w:pPr><w:spacing w:after="200"/></w:pPr>
    <w:r><w:rPr><w:sz w:val="${fontSizePoints * 2}"/></w:rPr><w:t>${escapeXml(text)}</w:t></w:r></w:p>`;
}

export function createWordDocument(title: string, paragraphs: string[]): Promise<Buffer> {
  const bodyXml = createParagraphXml(title, 22) + paragraphs.map((text) => createParagraphXml(text, 12)).join('');
  return createOfficePackage({
    name: 'word/document.xml',
    xml: `<w:document xmlns:w="${SCHEMA_URL}/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`,
    mimeSuffix: 'wordprocessingml.document.main+xml',
  });
}

import { createPdf, drawPdfText } from '../sample-files.ts';

const LEFT_MARGIN = 56;
const VALUE_COLUMN_X = 400;
const LINE_HEIGHT = 19;
const LINE_PATTERN = /\S.{0,76}(?=\s|$)/g;

export interface Guide {
  title: string;
  subtitle: string;
  /** Paragraphs and table rows, by section heading. */
  sections: Record<string, (string | [label: string, value: string])[]>;
}

/** Typesets ASCII text on one page of the company's letterhead. */
export function createGuidePdf({ title, subtitle, sections }: Guide): Buffer {
  const operators = [
    '0.96 0.94 0.90 rg 0 692 595 150 re f 0.48 0.31 0.17 rg 0 689 595 3 re f',
    drawPdfText('A L D E R   &   O A K', LEFT_MARGIN, 792, 10),
    drawPdfText(title, LEFT_MARGIN, 748, 30),
    drawPdfText(subtitle, LEFT_MARGIN, 720, 13),
  ];
  let y = 670;

  for (const [heading, blocks] of Object.entries(sections)) {
    y -= 32;
    operators.push(drawPdfText(heading, LEFT_MARGIN, y, 18));
    y -= 6;
    for (const block of blocks) {
      const [text, value] = typeof block === 'string' ? [block] : block;
      for (const line of text.match(LINE_PATTERN) ?? []) {
        y -= LINE_HEIGHT;
        operators.push(drawPdfText(line, LEFT_MARGIN, y, 13));
      }
      if (value)
        operators.push(drawPdfText(value, VALUE_COLUMN_X, y, 13), `0.87 g ${LEFT_MARGIN} ${y - 9} 483 0.6 re f`);
      y -= 8;
    }
  }
  return createPdf(operators);
}

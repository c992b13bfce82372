import type { JSONContent } from '@tiptap/react';
import type { TextBlock, TextSpan } from '../../../generated/index.ts';
import { zTextSpan } from '../../../generated/zod.gen.ts';

const SUBHEADING_LEVEL = 3;
const URL_SCHEME_PATTERN = /^[a-z]+:/i;

const NODES_BY_BLOCK_TYPE: Record<TextBlock['type'], JSONContent> = {
  paragraph: { type: 'paragraph' },
  heading: { type: 'heading', attrs: { level: 2 } },
  subheading: { type: 'heading', attrs: { level: SUBHEADING_LEVEL } },
  quote: { type: 'blockquote' },
  bullet_list: { type: 'bulletList' },
  numbered_list: { type: 'orderedList' },
};

/** Returns an absolute URL that the server accepts, or undefined. */
export function normalizeUrl(href: string): string | undefined {
  const absoluteHref = URL_SCHEME_PATTERN.test(href) ? href : `https://${href}`;
  return URL.canParse(absoluteHref) ? zTextSpan.shape.url.safeParse(new URL(absoluteHref).href).data : undefined;
}

function convertNodeToSpan({ text = '\n', marks = [] }: JSONContent): TextSpan {
  const span: TextSpan = { text };
  for (const { type, attrs } of marks) {
    if (type === 'bold') span.isBold = true;
    if (type === 'italic') span.isItalic = true;
    if (type === 'link') span.url = normalizeUrl(String(attrs?.href));
  }
  return span;
}

function collectLines({ type, content = [] }: JSONContent): TextSpan[][] {
  if (type !== 'paragraph' && type !== 'heading') return content.flatMap(collectLines);
  const spans = content.map(convertNodeToSpan);
  return spans.some(({ text }) => text.trim() !== '') ? [spans] : [];
}

function getBlockType({ type, attrs }: JSONContent): TextBlock['type'] {
  if (type === 'heading') return attrs?.level === SUBHEADING_LEVEL ? 'subheading' : 'heading';
  if (type === 'bulletList') return 'bullet_list';
  if (type === 'orderedList') return 'numbered_list';
  return type === 'blockquote' ? 'quote' : 'paragraph';
}

/** Drops blank paragraphs. A hard break becomes a newline character. */
export function convertDocumentToBlocks({ content = [] }: JSONContent): TextBlock[] {
  return content
    .map((node) => ({ type: getBlockType(node), lines: collectLines(node) }))
    .filter(({ lines }) => lines.length > 0);
}

function convertSpanToNode({ text, isBold, isItalic, url }: TextSpan): JSONContent {
  if (text === '\n') return { type: 'hardBreak' };
  const marks: JSONContent['marks'] = [];
  if (isBold) marks.push({ type: 'bold' });
  if (isItalic) marks.push({ type: 'italic' });
  if (url) marks.push({ type: 'link', attrs: { href: url } });
  return { type: 'text', text, marks };
}

function convertBlockToNodes({ type, lines }: TextBlock): JSONContent[] {
  const node = NODES_BY_BLOCK_TYPE[type];
  const paragraphs = lines.map((spans) => ({ type: 'paragraph', content: spans.map(convertSpanToNode) }));
  if (type === 'quote') return [{ ...node, content: paragraphs }];
  if (type === 'bullet_list' || type === 'numbered_list') {
    return [{ ...node, content: paragraphs.map((paragraph) => ({ type: 'listItem', content: [paragraph] })) }];
  }
  return paragraphs.map(({ content }) => ({ ...node, content }));
}

export function convertBlocksToDocument(blocks: TextBlock[]): JSONContent {
  return { type: 'doc', content: blocks.length > 0 ? blocks.flatMap(convertBlockToNodes) : [{ type: 'paragraph' }] };
}

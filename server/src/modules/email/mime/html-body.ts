import { compile } from 'html-to-text';

// Conversion is synchronous, so these bound how long one mail can block the event loop.
const MAX_HTML_LENGTH = 1_000_000;
const MAX_TAG_COUNT = 20_000;
const MAX_NESTING_DEPTH = 150;

const DATA_IMAGE_PATTERN = /data:image\/(png|jpeg|gif|webp);base64,([^"')>]+)/gi;

const SINGLE_LINE_BREAKS = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_NESTING_DEPTH },
  formatters: {
    // Separates a row's cells with a space: aligned columns do not fit a phone.
    tableCell: (element, walk, builder) => {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'a[href^="mailto:"]', format: 'inline' },
    { selector: 'a[href^="tel:"]', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'hr', options: { length: 10 } },
    // Outlook makes every line a paragraph without margins.
    { selector: 'p.MsoNormal', format: 'block', options: SINGLE_LINE_BREAKS },
    { selector: 'tr', format: 'block', options: SINGLE_LINE_BREAKS },
    ...['td', 'th'].map((selector) => ({ selector, format: 'tableCell' })),
    ...['img', 'title'].map((selector) => ({ selector, format: 'skip' })),
    // Hidden elements hold a mail list's preview line, or a second layout of the same content.
    ...['[style*="display:none"]', '[style*="display: none"]'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

export interface EmailFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

/** Block quotes become lines that start with ">". Returns undefined when the HTML exceeds the limits. */
export function convertHtmlToText(html: string): string | undefined {
  const markup = html.replace(DATA_IMAGE_PATTERN, '');
  if (markup.length > MAX_HTML_LENGTH || markup.split('<').length > MAX_TAG_COUNT) return undefined;
  return convertHtml(markup).replaceAll('\u00a0', ' ').trim();
}

/** Returns the images that are embedded as data URLs rather than as MIME parts. */
export function extractDataImages(html: string): EmailFile[] {
  return Array.from(html.matchAll(DATA_IMAGE_PATTERN), ([, subtype = '', base64 = ''], index) => ({
    name: `image-${index + 1}.${subtype.toLowerCase()}`,
    mimeType: `image/${subtype.toLowerCase()}`,
    content: Buffer.from(base64, 'base64'),
  }));
}

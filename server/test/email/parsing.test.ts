import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseEmail } from '../../src/modules/email/mime/parse-email.ts';
import {
  createBrokenEmail,
  createDeliveryReport,
  createMultipartEmail,
  createRawEmail,
  OWN_ADDRESS,
  PNG_BASE64,
} from './sample-emails.ts';

const HTML_HEADERS = { 'Content-Type': 'text/html; charset=utf-8' };

function parseSample(headers, body?) {
  return parseEmail(createRawEmail(headers, body), OWN_ADDRESS);
}

function listVisibleTexts(email) {
  return email.sections.filter(({ isQuoted }) => !isQuoted).map(({ text }) => text);
}

describe('email bodies', () => {
  it.each([
    ['iso-8859-1', '4d61f1616e61', 'Mañana'],
    ['windows-1251', 'cff0e8e2e5f2', 'Привет'],
    ['shift_jis', '928d95b6', '注文'],
    ['iso-2022-jp', '1b2442436d4a381b2842', '注文'],
    ['gb2312', 'c4e3bac3', '你好'],
    ['x-unknown', '48656c6c6f', 'Hello'],
  ])('decodes the charset %s', async (charset, hex, expectedText) => {
    const email = await parseSample({ 'Content-Type': `text/plain; charset=${charset}` }, Buffer.from(hex, 'hex'));

    expect(listVisibleTexts(email)).toEqual([expectedText]);
  });

  it('reads undeclared 8-bit text as Windows-1252', async () => {
    const email = await parseSample({ 'Content-Type': undefined }, Buffer.from('436166e9203580', 'hex'));

    expect(listVisibleTexts(email)).toEqual(['Café 5€']);
  });

  it('decodes an encoded subject', async () => {
    const email = await parseSample({ Subject: '=?ISO-8859-1?Q?Env=EDo?=' });

    expect(email.subject).toBe('Envío');
  });

  it.each([
    ['<style>p{color:red}</style><script>run()</script><h1>Hello</h1><p>A&nbsp;&amp; B</p>', 'Hello\n\nA & B'],
    ['<ul><li>Oak</li><li>Walnut</li></ul>', '• Oak\n• Walnut'],
    ['<table><tr><td>Name:</td><td>Amara</td></tr><tr><td>Qty:</td><td>6</td></tr></table>', 'Name: Amara\nQty: 6'],
    ['<a href="https://okafor.example/plan">Our plan</a>', 'Our plan (https://okafor.example/plan)'],
    ['<a href="mailto:a@okafor.example">Amara</a><img src="https://okafor.example/pixel.gif">', 'Amara'],
    ['<div style="color:#fff;display:none">Preview</div><p>Hello</p>', 'Hello'],
  ])('converts the HTML-only body %s', async (html, expectedText) => {
    expect(listVisibleTexts(await parseSample(HTML_HEADERS, html))).toEqual([expectedText]);
  });

  it('reads an unencoded Latin-1 subject', async () => {
    const raw = Buffer.from('Subject: Mesa dañada\r\n\r\nHola', 'latin1');

    expect((await parseEmail(raw, OWN_ADDRESS)).subject).toBe('Mesa dañada');
  });

  it('shortens the dashes around a forward marker', async () => {
    const email = await parseSample({}, '---------- Forwarded message ---------\nHello');

    expect(listVisibleTexts(email)).toEqual(['— Forwarded message —\nHello']);
  });

  it('returns an inline image as a file', async () => {
    const raw = createMultipartEmail('related', [
      'Content-Type: text/html\n\n<p>The hinge:</p><img src="cid:photo">',
      `Content-Type: image/png\nContent-ID: <photo>\nContent-Transfer-Encoding: base64\n\n${PNG_BASE64}`,
    ]);

    expect((await parseEmail(raw, OWN_ADDRESS)).files).toMatchObject([{ name: 'image.png', mimeType: 'image/png' }]);
  });

  it('returns a data URL image as a file', async () => {
    const email = await parseSample(HTML_HEADERS, `<img src="data:image/png;base64,${PNG_BASE64}">`);

    expect(email.files).toMatchObject([{ name: 'image-1.png', content: Buffer.from(PNG_BASE64, 'base64') }]);
  });

  it('attaches the whole text of a body that is too long to display', async () => {
    const email = await parseSample({}, `${'word '.repeat(5000)}END`);

    expect(email.files[0].content.toString()).toMatch(/END$/);
  });
});

describe('quoted history', () => {
  it.each([
    ['a dated attribution', 'On Tue, 12 Jan 2027 at 09:00, Priya <hello@alder.example> wrote:\n> Is Friday fine?'],
    [
      'a wrapped attribution',
      'On Tue, 12 Jan 2027 at 09:00, Priya <\nhello@alder.example> wrote:\n\n> Is Friday fine?',
    ],
    ['a Spanish attribution', 'El 12 ene 2027, a las 9:00, Priya escribió:\n\n> Is Friday fine?'],
    ['a header block', '__________\nFrom: Priya\nSent: 12 January 2027\nTo: Amara\nSubject: Order\n\nIs Friday fine?'],
    ['an original message marker', '-----Original Message-----\nIs Friday fine?'],
  ])('collapses the history after %s', async (_name, history) => {
    const email = await parseSample({}, `Yes, thanks.\n\n${history}`);

    expect(email.sections).toEqual([
      { text: 'Yes, thanks.', isQuoted: false },
      { text: expect.stringMatching(/Is Friday fine\?$/), isQuoted: true },
    ]);
  });

  it('collapses an HTML block quote', async () => {
    const email = await parseSample(HTML_HEADERS, '<div>Yes.</div><blockquote>Is Friday fine?</blockquote>');

    expect(email.sections.at(-1)).toEqual({ text: 'Is Friday fine?', isQuoted: true });
  });

  it('keeps inline answers visible', async () => {
    const email = await parseSample({}, '> Which wood?\nWalnut.\n\n> How many?\n\nSix.');

    expect(listVisibleTexts(email)).toEqual(['Walnut.', 'Six.']);
  });

  it("keeps the customer's own introduction of a quote visible", async () => {
    const email = await parseSample({}, 'But last week you wrote:\n> Delivery is free.');

    expect(listVisibleTexts(email)).toEqual(['But last week you wrote:']);
  });

  it('shows a mail that has only quoted text', async () => {
    expect(listVisibleTexts(await parseSample({}, '> Is Friday fine?'))).toEqual(['Is Friday fine?']);
  });

  it.each([
    ['Order', 'Begin forwarded message:\n\n> The lift is broken.'],
    ['FW: Lift', 'From: Caretaker\nSent: 12 January 2027\nSubject: Lift\n\nThe lift is broken.'],
  ])('keeps the forwarded text of "%s" visible', async (subject, forwardedText) => {
    const email = await parseSample({ Subject: subject }, `See below.\n\n${forwardedText}`);

    expect(listVisibleTexts(email)).toEqual([expect.stringMatching(/\nThe lift is broken\.$/)]);
  });

  it('shows an attached message as text', async () => {
    const forwardedEmail = createRawEmail({ From: 'ben@okafor.example', Subject: 'Lift' }, 'It is broken.');
    const raw = createMultipartEmail('mixed', [
      'Content-Type: text/plain\n\nSee attached.',
      `Content-Type: message/rfc822\nContent-Disposition: attachment\n\n${forwardedEmail}`,
    ]);

    expect(listVisibleTexts(await parseEmail(raw, OWN_ADDRESS))).toEqual([
      'See attached.\n\nFrom: ben@okafor.example\nSubject: Lift\n\nIt is broken.',
    ]);
  });
});

describe('automatic mail', () => {
  it.each([
    [{ 'Auto-Submitted': 'auto-replied; owner=amara' }, true],
    [{ 'Return-Path': '<>' }, true],
    [{ Precedence: 'Bulk' }, true],
    [{ 'X-Auto-Response-Suppress': 'OOF, AutoReply' }, true],
    [{ 'List-Unsubscribe': '<mailto:leave@okafor.example>' }, true],
    [{ Subject: 'Automatic reply: Order 4821' }, true],
    [{ From: 'no-reply@okafor.example' }, true],
    [{ From: OWN_ADDRESS }, true],
    [{ 'Auto-Submitted': 'no' }, false],
    [{ Subject: 'Out of office chairs?' }, false],
    [{ From: 'no-reply@alder.example', 'Reply-To': 'hiro@sato.example' }, false],
  ])('%o gives isAutomatic %s', async (headers, isAutomatic) => {
    expect((await parseSample(headers)).isAutomatic).toBe(isAutomatic);
  });
});

describe('delivery reports', () => {
  it('reads an RFC 3464 report', async () => {
    const raw = createDeliveryReport('Message-ID:\n <ours@alder.example>', { action: 'FAILED' });

    expect((await parseEmail(raw, OWN_ADDRESS)).deliveryReport).toEqual({
      hasFailed: true,
      failureReason: 'recipient_unreachable',
      failedAddresses: ['amara@okafor.example'],
      originalMessageIds: ['<ours@alder.example>'],
    });
  });

  it('reads a plain-text bounce', async () => {
    const email = await parseSample(
      { From: 'mail@mx.example', 'X-Failed-Recipients': 'Amara@okafor.example' },
      'No such user. A copy follows.\n\nMessage-ID: <ours@alder.example>',
    );

    expect(email.deliveryReport).toEqual({
      hasFailed: true,
      failedAddresses: ['amara@okafor.example'],
      originalMessageIds: ['<ours@alder.example>'],
    });
  });

  it('does not take an out-of-office reply for a bounce', async () => {
    expect((await parseSample({ 'Return-Path': '<>' })).deliveryReport).toBeUndefined();
  });
});

describe('unreadable mail', () => {
  it.each([
    ['a wrong boundary', createBrokenEmail()],
    ['too many parts', createMultipartEmail('mixed', Array(1100).fill('Content-Type: text/plain\n\nx'))],
    ['too many HTML tags', createRawEmail(HTML_HEADERS, `${'<div>'.repeat(30_000)}Hello`)],
  ])('keeps the sender of a mail with %s', async (_name, raw) => {
    expect(await parseEmail(raw, OWN_ADDRESS)).toMatchObject({
      isUnreadable: true,
      sender: { address: 'amara@okafor.example' },
      files: [{ name: 'original.eml' }],
    });
  });

  it('accepts a mail that has only a subject', async () => {
    expect((await parseSample({}, '')).isUnreadable).toBe(false);
  });

  it('returns a result for any bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), async (bytes) => {
        expect((await parseEmail(Buffer.from(bytes), OWN_ADDRESS)).fingerprint).toHaveLength(43);
      }),
    );
  });
});

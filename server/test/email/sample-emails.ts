import { randomUUID } from 'node:crypto';

export const OWN_ADDRESS = 'hello@alder.example';
export const CUSTOMER_ADDRESS = 'amara@okafor.example';

export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Builds a raw mail from the customer. A header set to undefined is left out; `body` is text or bytes. */
export function createRawEmail(headers = {}, body = 'Is the order ready?') {
  const allHeaders = {
    From: `Amara Okafor <${CUSTOMER_ADDRESS}>`,
    To: OWN_ADDRESS,
    Subject: 'Order 4821',
    'Message-ID': `<${randomUUID()}@okafor.example>`,
    'Content-Type': 'text/plain; charset=utf-8',
    ...headers,
  };
  const headerLines = Object.entries(allHeaders)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}\r\n`);
  const bodyBytes = typeof body === 'string' ? Buffer.from(body.replace(/\r?\n/g, '\r\n')) : body;
  return Buffer.concat([Buffer.from(`${headerLines.join('')}\r\n`), bodyBytes]);
}

/** Each part is its header lines, a blank line and its content. */
export function createMultipartEmail(subtype, parts, headers = {}) {
  const boundary = randomUUID();
  const body = `${parts.map((part) => `--${boundary}\n${part}\n`).join('')}--${boundary}--\n`;
  return createRawEmail({ ...headers, 'Content-Type': `multipart/${subtype}; boundary="${boundary}"` }, body);
}

export function createEmailWithFile() {
  return createMultipartEmail('mixed', ['Content-Type: text/csv; name=order.csv\n\nitem,quantity']);
}

export function createDeliveryReport(returnedHeaders, { action = 'failed', recipient = CUSTOMER_ADDRESS } = {}) {
  return createMultipartEmail(
    'report; report-type=delivery-status',
    [
      'Content-Type: text/plain\n\nThis is a report on your message.',
      `Content-Type: message/delivery-status\n\nReporting-MTA: dns; mx.okafor.example\n\nFinal-Recipient: rfc822; ${recipient}\nAction: ${action}\nStatus: 5.1.1`,
      `Content-Type: text/rfc822-headers\n\n${returnedHeaders}`,
    ],
    { From: 'MAILER-DAEMON@mx.okafor.example', 'Return-Path': '<>', Subject: 'Delivery report' },
  );
}

export function createBrokenEmail() {
  return createRawEmail({ 'Content-Type': 'multipart/mixed; boundary="declared"' }, '--other\n\nHello\n--other--');
}

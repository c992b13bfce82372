/* global document, fetch, FileReader, location, setInterval, URLSearchParams */

const POLL_INTERVAL_MS = 1000;

const composer = document.querySelector('#composer');
const fields = composer.elements;
let parentEmail = null;
let renderedJson = '';

function formatQuote({ date, from, text }) {
  return `\n\nOn ${new Date(date).toUTCString()}, ${from} wrote:\n${text.replace(/^/gm, '> ')}`;
}

function resetComposer(email) {
  parentEmail = email;
  document.querySelector('#composer-title').textContent = email ? 'Your reply' : 'New email';
  fields.subject.value = email ? `Re: ${email.subject.replace(/^Re: /, '')}` : '';
  fields.cc.value = email?.cc.join(',') ?? '';
  fields.text.value = email ? formatQuote(email) : '';
  fields.files.value = '';
  fields.text.focus();
  fields.text.setSelectionRange(0, 0);
}

function renderEmail(email) {
  const element = document.querySelector('#email-template').content.cloneNode(true);
  const details = [
    email.from,
    ...email.cc.map((address) => `Cc: ${address}`),
    ...email.fileNames.map((name) => `Attached: ${name}`),
  ];
  element.querySelector('strong').textContent = email.subject;
  element.querySelector('.muted').textContent = details.join('\n');
  element.querySelector('.text').textContent = email.text;
  element.querySelector('button').addEventListener('click', () => resetComposer(email));
  return element;
}

async function refreshMailbox() {
  if (!fields.address.validity.valid) return;
  const json = await (await fetch(`/dev/email/mailboxes/${encodeURIComponent(fields.address.value)}`)).text();
  if (json === renderedJson) return;
  renderedJson = json;
  document.querySelector('#mailbox').replaceChildren(...JSON.parse(json).reverse().map(renderEmail));
}

function readAttachment(file) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ filename: file.name, content: reader.result.split(',')[1], encoding: 'base64' });
    reader.readAsDataURL(file);
  });
}

composer.addEventListener('submit', async (event) => {
  event.preventDefault();
  const body = JSON.stringify({
    channelId: new URLSearchParams(location.search).get('channelId'),
    from: { name: fields.customerName.value, address: fields.address.value },
    cc: fields.cc.value,
    subject: fields.subject.value,
    text: fields.text.value,
    references: parentEmail?.threadIds,
    isAutomatic: fields.isAutomatic.checked,
    attachments: await Promise.all(Array.from(fields.files.files, readAttachment)),
  });
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body };
  const response = await fetch('/dev/email/messages', options).catch(() => undefined);
  document.querySelector('#error').hidden = Boolean(response?.ok);
  if (response?.ok) resetComposer(null);
  await refreshMailbox();
});

setInterval(refreshMailbox, POLL_INTERVAL_MS);

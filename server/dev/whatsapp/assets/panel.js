/* global document, fetch, location, setInterval, URLSearchParams */

const POLL_INTERVAL_MS = 1000;

const SAMPLE_MESSAGES = {
  Location: {
    type: 'location',
    location: { latitude: 51.4497, longitude: -2.5977, name: 'Side entrance', address: '14 Narrow Quay, Bristol' },
  },
  Contact: {
    type: 'contacts',
    contacts: [{ name: { formatted_name: 'Rafael Souza' }, phones: [{ phone: '+44 7700 900462' }] }],
  },
  Order: {
    type: 'order',
    order: {
      text: 'Can these come together?',
      product_items: [
        { product_retailer_id: 'oak-bench', quantity: 1, item_price: 340, currency: 'GBP' },
        { product_retailer_id: 'ash-stool', quantity: 2, item_price: 95, currency: 'GBP' },
      ],
    },
  },
  'Button reply': { type: 'button', button: { payload: 'book', text: 'Yes, book it' } },
  Poll: { type: 'unsupported', errors: [{ code: 131051 }] },
};

const composer = document.querySelector('#composer');
const thread = document.querySelector('#thread');
const fileInput = document.querySelector('#file');
const phoneNumberId = new URLSearchParams(location.search).get('phoneNumberId');
let renderedJson = '';

function getChatUrl() {
  return `/dev/whatsapp/chats/${phoneNumberId}/${composer.elements.phone.value.replace(/\D/g, '')}`;
}

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function createBubble({ text, mediaId, isFromCustomer }) {
  const bubble = createElement('p', {
    textContent: text,
    className: isFromCustomer ? 'bubble from-customer' : 'bubble',
  });
  if (mediaId) {
    bubble.prepend(
      createElement('a', { textContent: 'Open file', href: `/dev/whatsapp/media/${mediaId}`, target: '_blank' }),
    );
  }
  return bubble;
}

async function refreshThread() {
  const response = await fetch(getChatUrl()).catch(() => undefined);
  const json = response?.ok ? await response.text() : renderedJson;
  if (json === renderedJson) return;
  renderedJson = json;
  thread.replaceChildren(...JSON.parse(json).map(createBubble));
  thread.scrollTop = thread.scrollHeight;
}

async function sendMessage(text, message) {
  const response = await fetch(getChatUrl(), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ name: composer.elements.customerName.value, text, message }),
  }).catch(() => undefined);
  const isSent = response?.ok ?? false;
  document.querySelector('#error').hidden = isSent;
  await refreshThread();
  return isSent;
}

async function sendFile(file) {
  const headers = { 'content-type': file.type || 'application/octet-stream' };
  const { id } = await (await fetch('/dev/whatsapp/media', { method: 'POST', headers, body: file })).json();
  const type = ['image', 'video', 'audio'].find((prefix) => file.type.startsWith(prefix)) ?? 'document';
  await sendMessage(file.name, { type, [type]: { id, filename: type === 'document' ? file.name : undefined } });
}

composer.addEventListener('submit', async (event) => {
  event.preventDefault();
  const body = composer.elements.text.value;
  if (await sendMessage(body, { type: 'text', text: { body } })) composer.elements.text.value = '';
});

fileInput.addEventListener('change', async () => {
  for (const file of fileInput.files) await sendFile(file);
  fileInput.value = '';
});

for (const [label, message] of Object.entries(SAMPLE_MESSAGES)) {
  const button = createElement('button', { className: 'button secondary', textContent: label });
  button.addEventListener('click', () => sendMessage(`[${label}]`, message));
  document.querySelector('#samples').append(button);
}

// Fetching the chat reports its replies as read, so a hidden tab leaves them delivered.
setInterval(() => document.hidden || refreshThread(), POLL_INTERVAL_MS);
await refreshThread();

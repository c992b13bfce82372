/** The sample customers whose conversation is on WhatsApp. */
export const WHATSAPP_CONTACT_NAMES = [
  'Lucía Fernández',
  'Nadia Haddad',
  'ليلى المنصور',
  'Javier Muñoz',
  'George Papadakis',
  'Ravi Menon',
  'Ben Whitaker',
  'Hannah Moore',
  'Isla MacLeod',
  'Arthur Pemberton',
  'Sofia Rossi',
  'Noel Baptiste',
];

export const ORDERING_CUSTOMER = { name: 'Thiago Almeida', waId: '447700900318' };

/** The messages of `ORDERING_CUSTOMER` in the webhook's shape, oldest first. A string is Maya's reply. */
export const ORDERING_MESSAGES: (string | { type: string; [field: string]: unknown })[] = [
  {
    type: 'order',
    referral: { headline: 'Winter workshop sale' },
    order: {
      text: 'Could these arrive *before Saturday*?',
      product_items: [
        { product_retailer_id: 'oak-bench', quantity: 1, item_price: 340, currency: 'GBP' },
        { product_retailer_id: 'ash-stool', quantity: 2, item_price: 95, currency: 'GBP' },
      ],
    },
  },
  'Yes, on *Friday morning*. Where should we bring them?',
  {
    type: 'location',
    location: { latitude: 51.4497, longitude: -2.5977, name: 'Café Almeida', address: '14 Narrow Quay, Bristol' },
  },
  {
    type: 'contacts',
    contacts: [{ name: { formatted_name: 'Inês Almeida' }, phones: [{ phone: '+44 117 496 0871' }] }],
  },
  { type: 'text', text: { body: 'Please ring Inês when you’re close. She has the keys.' } },
  'Will do. See you on Friday!',
];

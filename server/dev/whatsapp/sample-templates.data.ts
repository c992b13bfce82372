const APPROVED = { status: 'APPROVED', category: 'UTILITY', language: 'en_GB' };

/** In the shape that the Cloud API returns. */
export const SAMPLE_TEMPLATES = [
  {
    ...APPROVED,
    name: 'order_update',
    components: [
      { type: 'HEADER', format: 'TEXT', text: 'Your order' },
      {
        type: 'BODY',
        text: 'Hello {{customer_name}}, we have news about order {{order_number}}. Reply here and we’ll give you the details.',
        example: {
          body_text_named_params: [
            { param_name: 'customer_name', example: 'Sam' },
            { param_name: 'order_number', example: '4102' },
          ],
        },
      },
      { type: 'FOOTER', text: 'Alder & Oak' },
    ],
  },
  {
    ...APPROVED,
    name: 'delivery_slot',
    components: [
      {
        type: 'BODY',
        text: 'We can deliver on *{{1}}* between {{2}}. Does that suit you?',
        example: { body_text: [['Thursday', '9 and 12']] },
      },
      {
        type: 'BUTTONS',
        buttons: [
          { type: 'QUICK_REPLY', text: 'Yes, book it' },
          { type: 'QUICK_REPLY', text: 'Another day' },
        ],
      },
    ],
  },
  {
    ...APPROVED,
    name: 'follow_up',
    components: [{ type: 'BODY', text: 'We’re following up on your last message. Is now a good time to carry on?' }],
  },
  {
    ...APPROVED,
    name: 'follow_up',
    language: 'es',
    components: [{ type: 'BODY', text: 'Te escribimos por tu último mensaje. ¿Es buen momento para continuar?' }],
  },
];

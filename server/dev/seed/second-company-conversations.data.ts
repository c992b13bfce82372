import type { SampleConversation } from './sample-conversation.ts';

export const SECOND_COMPANY_CONVERSATIONS: SampleConversation[] = [
  {
    contact: { name: 'Carmen Vidal', org: 'Restaurante Marea', email: 'carmen@marea.example' },
    isUnread: true,
    exchanges: [
      {
        age: { minutes: 25 },
        messages: [['customer', 'Hola, ¿podrían hacer sesenta platos con el esmalte azul para mayo?']],
      },
    ],
  },
  {
    contact: { name: 'Felix Brandt', email: 'felix.brandt@example.com' },
    exchanges: [
      {
        age: { hours: 5 },
        messages: [
          ['customer', 'Are the stoneware mugs dishwasher safe?'],
          ['priya', 'They are, and they can go in the microwave too.'],
          ['customer', 'Great, I’ll order six.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Marta Soler', email: 'marta.soler@example.com' },
    exchanges: [
      {
        age: { days: 2, hours: 3 },
        messages: [
          ['customer', 'Uno de los cuencos llegó roto.'],
          ['priya', 'Lo sentimos mucho, Marta. Hoy mismo le enviamos otro.'],
        ],
      },
    ],
  },
];

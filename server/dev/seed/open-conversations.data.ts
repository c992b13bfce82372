import type { SampleConversation } from './sample-conversation.ts';

export const OPEN_CONVERSATIONS: SampleConversation[] = [
  {
    contact: {
      name: 'Alexandria Montgomery-Featherstonehaugh of Little Snoring',
      org: 'The North Norfolk Society for the Preservation of Historic Reading Rooms',
      email: 'alexandria.montgomery-featherstonehaugh@readingrooms.example',
    },
    assignee: 'maya',
    isUnread: true,
    exchanges: [
      {
        age: { days: 2, hours: 6 },
        messages: [
          [
            'customer',
            'Good afternoon. I am writing on behalf of our trustees about the reading room, which was built in 1887 and still has its original oak table. The table is a little over four metres long, and a leak last winter lifted the veneer at one end and left a dark stain about the size of a dinner plate. We would like to know whether it can be repaired where it stands, since it does not fit through the door, and whether you could make eight chairs to match the two that survive. Our grant must be spent by the end of March, and the committee needs a written estimate at least a fortnight before it meets. The room is open on Tuesdays and Thursdays, and the key is otherwise kept at the post office.',
          ],
        ],
      },
    ],
  },
  {
    contact: { name: 'ليلى المنصور', phone: '+442079460688', email: 'layla.mansour@example.com' },
    exchanges: [
      {
        age: { days: 3, hours: 1 },
        messages: [
          ['customer', 'مرحباً، هل طاولة الطعام متوفرة بخشب الجوز لثمانية أشخاص؟'],
          ['maya', 'أهلاً ليلى، نعم. طولها 220 سم، ومدة التصنيع ستة أسابيع.'],
          ['customer', 'ممتاز، سأزور المعرض يوم السبت. شكراً لكم.'],
        ],
      },
    ],
  },
  {
    contact: {
      name: 'Javier Muñoz',
      org: 'Taberna La Encina',
      phone: '+441174960455',
      email: 'javier@laencina.example',
    },
    exchanges: [
      {
        age: { days: 3, hours: 3 },
        messages: [
          ['customer', 'Buenas tardes. ¿Hacen taburetes de barra a medida? Necesitamos diez.'],
          ['maya', '¡Hola, Javier! Sí. ¿Qué altura tiene la barra?'],
          ['customer', 'Ciento diez centímetros.'],
          ['maya', 'Entonces le recomiendo un asiento a 80 cm. Mañana le envío el presupuesto.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Freya Lindqvist', email: 'freya.lindqvist@example.com' },
    isUnread: true,
    exchanges: [
      {
        age: { days: 1, hours: 5 },
        messages: [
          ['customer', 'Hi, is the ex-display Marlow armchair still for sale?'],
          ['customer', 'I could collect it this week.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'George Papadakis', org: 'Olive & Thyme', phone: '+441174960790' },
    isUnread: true,
    exchanges: [
      {
        age: { days: 1, hours: 7 },
        messages: [
          ['customer', 'We open a second café in April and need fourteen small tables. Who should I talk to?'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Imogen Clarke' },
    exchanges: [
      {
        age: { days: 2, hours: 8 },
        messages: [['customer', 'Do you run woodworking courses? It’s for my dad’s 60th.']],
      },
    ],
  },
  {
    contact: { name: 'Ravi Menon', phone: '+441214960263', email: 'ravi.menon@example.com' },
    exchanges: [
      {
        age: { days: 4 },
        messages: [
          ['customer', 'Will the king size Ashcombe bed go up a narrow staircase?'],
          ['maya', 'It comes in five parts. The headboard is the largest, at 162 × 110 cm.'],
          ['customer', 'I’ll measure the turn tonight.'],
        ],
      },
    ],
  },
  {
    contact: {
      name: 'Charlotte Dubois',
      org: 'Maison Dubois',
      phone: '+442079460845',
      email: 'charlotte@maisondubois.example',
    },
    exchanges: [
      {
        age: { days: 5, hours: 2 },
        messages: [
          ['customer', 'Could you hold order 4807 until the 20th? Our floor isn’t finished.'],
          ['maya', 'No problem. We store finished pieces free of charge for four weeks.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Ben Whitaker', phone: '+441134960129' },
    exchanges: [
      {
        age: { days: 3, hours: 5 },
        messages: [
          ['customer', 'A small crack has appeared at the end of our table top. Should I worry?'],
          ['daniel', 'Probably not. Is the table near a radiator?'],
          ['customer', 'About half a metre from one.'],
          [
            'daniel',
            'That will be the cause. Move it further away if you can, and we’ll fill the crack under the guarantee.',
          ],
        ],
      },
    ],
  },
  {
    contact: {
      name: 'Siobhán O’Connor',
      org: 'Redland Primary School',
      phone: '+441174960904',
      email: 'office@redlandprimary.example',
    },
    exchanges: [
      {
        age: { days: 5, hours: 5 },
        messages: [
          ['customer', 'Is the finish on your benches safe for young children?'],
          ['daniel', 'Yes, the oil is certified to EN 71-3, the standard for toys.'],
          ['customer', 'Lovely. I’ll raise a purchase order for six.'],
        ],
      },
    ],
  },
  {
    contact: {
      name: 'Marcus Bell',
      org: 'Bell & Harker Solicitors',
      phone: '+441174960671',
      email: 'marcus@bellharker.example',
    },
    exchanges: [
      {
        age: { days: 6, hours: 3 },
        messages: [
          ['customer', 'We need a boardroom table for fourteen, with sockets in the top.'],
          ['priya', 'We’d suggest 420 × 130 cm, in two sections. May I come and measure the room?'],
          ['customer', 'Yes, any morning next week.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Mei Lin Chen', email: 'meilin.chen@example.com' },
    exchanges: [
      {
        age: { days: 7, hours: 1 },
        messages: [
          ['customer', 'Can I supply my own fabric for the dining chairs?'],
          ['grace', 'You can. We need 0.7 m per chair, and its fire safety certificate.'],
        ],
      },
    ],
  },
];

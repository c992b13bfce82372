import type { SampleConversation } from './sample-conversation.ts';

export const CLOSED_CONVERSATIONS: SampleConversation[] = [
  {
    contact: { name: 'Hannah Moore', phone: '+441174960216', email: 'hannah.moore@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 1, hours: 4 },
        messages: [
          ['customer', 'What time is my delivery tomorrow? It’s order 4790.'],
          ['grace', 'Between 9:00 and 11:00. Marek will ring when he’s half an hour away.'],
          ['customer', 'Brilliant, thanks.'],
        ],
      },
    ],
  },
  {
    contact: {
      name: 'Kwame Mensah',
      org: 'Northgate Cowork',
      phone: '+441614960338',
      email: 'kwame@northgate.example',
    },
    isClosed: true,
    exchanges: [
      {
        age: { days: 3, hours: 2 },
        messages: [
          ['customer', 'Invoice 2207 has our old address on it. Could you reissue it?'],
          ['priya', 'Sorry about that. The corrected invoice is on its way to your accounts team.'],
          ['customer', 'Received, and paid.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Isla MacLeod', phone: '+441314960482' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 4, hours: 6 },
        messages: [
          ['customer', 'Do you deliver to Edinburgh?'],
          ['maya', 'We do, on the first Thursday of each month. It costs £95.'],
          ['customer', 'That works for us.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Peter Novak', email: 'peter.novak@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 5, hours: 1 },
        messages: [
          ['customer', 'One of the shelf pins is missing from my bookcase.'],
          ['daniel', 'I’ll post four today, first class, so that you have spares.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Yasmin Farouk', email: 'yasmin.farouk@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 6, hours: 5 },
        messages: [
          ['customer', 'Is there step-free access to the showroom?'],
          ['grace', 'Yes, and there are two accessible parking bays by the door.'],
          ['customer', 'Thank you, see you on Sunday.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Arthur Pemberton', phone: '+441174960553' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 8, hours: 4 },
        messages: [
          ['customer', 'I’ve left a red wine ring on the oak. Help!'],
          ['daniel', 'Rub it gently along the grain with a fine pad, then add a drop of oil.'],
        ],
      },
      {
        age: { days: 7, hours: 3 },
        messages: [
          ['customer', 'It’s gone completely. You’ve saved my marriage.'],
          ['daniel', 'All part of the service.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Sofia Rossi', org: 'Rossi Bakery', phone: '+441174960627', email: 'sofia@rossibakery.example' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 9, hours: 2 },
        messages: [
          ['customer', 'The new counter looks wonderful. Customers keep asking who made it.'],
          ['maya', 'That’s lovely to hear. May we photograph it for our website?'],
          ['customer', 'Of course. Come before eight and there will be croissants.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Liam Gallagher-Reid' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 10, hours: 1 },
        messages: [
          ['customer', 'Can I pay in instalments?'],
          ['priya', 'We take 30% with the order and the rest a week before delivery.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Anika Sharma', email: 'anika.sharma@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 11, hours: 3 },
        messages: [
          ['customer', 'I ordered the wrong size of bench an hour ago. It’s order 4776.'],
          ['grace', 'No harm done. Which size would you like?'],
          ['customer', 'The 160 cm one, please.'],
          ['grace', 'Changed. You’ll have a new confirmation in a minute.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Duncan Fraser', org: 'The Heron Inn', phone: '+441514960719', email: 'duncan@heroninn.example' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 13, hours: 2 },
        messages: [
          ['customer', 'Can your oak tables stay outside all year?'],
          ['daniel', 'Not the indoor range. Our garden tables have stainless fixings and slatted tops, and they can.'],
          ['customer', 'Understood. I’ll be back in the spring.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Zofia Kowalska', email: 'zofia.kowalska@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 14, hours: 5 },
        messages: [
          ['customer', 'Where does your timber come from?'],
          ['maya', 'The oak and ash are from managed woods in Herefordshire. The walnut is French.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Noel Baptiste', phone: '+442079460372' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 16, hours: 1 },
        messages: [
          ['customer', 'I’d like to return the bedside table. It’s too tall for our bed.'],
          ['grace', 'We can collect it on Tuesday, or shorten the legs free of charge.'],
          ['customer', 'Oh, shorten them please! By 6 cm.'],
          ['grace', 'Booked. You’ll have it back within the week.'],
        ],
      },
    ],
  },
  {
    contact: {
      name: 'Ruth Ellison',
      org: 'Ellison Architects',
      phone: '+441134960864',
      email: 'ruth@ellisonarchitects.example',
    },
    isClosed: true,
    exchanges: [
      {
        age: { days: 18, hours: 4 },
        messages: [
          ['customer', 'Do you have 3D models of the Marlow range?'],
          ['priya', 'Yes, I’ve emailed you the SketchUp and DWG files.'],
          ['customer', 'Just what I needed.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Mateo Silva' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 19, hours: 2 },
        messages: [
          ['customer', 'Do you sell gift cards?'],
          ['grace', 'We do, from £25, and they never expire.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Beatrice Holloway', phone: '+441174960935', email: 'b.holloway@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 21, hours: 3 },
        messages: [
          ['customer', 'Nobody came for the delivery slot this morning.'],
          [
            'maya',
            'I’m very sorry. The van broke down and we should have rung you. Could we come at 16:00? I’ve refunded the delivery charge.',
          ],
          ['customer', '16:00 is fine. Thank you for sorting it out.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Idris Rahimi', email: 'idris.rahimi@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 23, hours: 6 },
        messages: [
          ['customer', 'How much weight will the wall shelves take?'],
          ['daniel', '25 kg each on a brick wall, or 12 kg on plasterboard.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Poppy Hart', org: 'Fern & Field', phone: '+441174960147', email: 'poppy@fernandfield.example' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 27, hours: 1 },
        messages: [
          ['customer', 'Do you have any offcuts that we could use for window displays?'],
          ['daniel', 'Plenty. Come to the workshop door on Friday and help yourself.'],
          ['customer', 'You’re a star.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'William Ashby', email: 'william.ashby@example.com' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 31, hours: 2 },
        messages: [
          ['customer', 'Can I add an extension leaf to a table that I bought in 2019?'],
          ['daniel', 'Yes, it’s £280. The new oak will look paler for the first year.'],
          ['customer', 'Good. Please go ahead.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Chiara Bianchi' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 36, hours: 4 },
        messages: [
          ['customer', 'Are you open on bank holidays?'],
          ['grace', 'The showroom is, from 10:00 to 16:00.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Samuel Adler', org: 'Adler Books', phone: '+441184960296', email: 'samuel@adlerbooks.example' },
    isClosed: true,
    exchanges: [
      {
        age: { days: 44, hours: 3 },
        messages: [
          ['customer', 'The library ladder squeaks on its rail.'],
          ['maya', 'A little candle wax on the rail should cure it.'],
          ['customer', 'Silence at last. Thank you.'],
        ],
      },
    ],
  },
];

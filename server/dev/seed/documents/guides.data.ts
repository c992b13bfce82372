import type { Guide } from './guide-pdf.ts';

export const STAFF_HANDBOOK: Guide = {
  title: 'Staff handbook',
  subtitle: 'How we work together, on one page',
  sections: {
    'Your day': [
      'Check in when you arrive and check out when you leave. If you forget, tell your manager the same day so that your hours are right.',
      'Everyone has 45 minutes for lunch. The kettle goes on at 10:30.',
    ],
    'Time off': [
      'You have 25 days of holiday a year, plus bank holidays. Ask at least two weeks ahead by raising a request in the helpdesk.',
      'If you are ill, ring your manager before your shift starts.',
    ],
    'Talking to customers': [
      'Say what you will do and when, then set a follow-up. If a date slips, the customer hears it from us first.',
    ],
    'Who to ask': [
      ['Pay, holiday and contracts', 'Leila Rahman'],
      ['Showroom and orders', 'Maya Ortiz'],
      ['Workshop and machines', 'Owen Price'],
    ],
  },
};

export const PRICE_LIST: Guide = {
  title: 'Price list',
  subtitle: 'Retail prices in pounds, with VAT. Oak first, then walnut.',
  sections: {
    Dining: [
      ['Avon table, 180 cm', '1,480 / 1,890'],
      ['Avon table, 220 cm', '1,760 / 2,240'],
      ['Spindle chair', '290 / 360'],
      ['Bench, 160 cm', '540 / 690'],
    ],
    Living: [
      ['Three-door sideboard', '1,650 / 2,080'],
      ['Low table, 110 cm', '620 / 780'],
      ['Reading armchair', '890 / 1,090'],
    ],
    'Home office': [
      ['Writing desk, 140 cm', '980 / 1,240'],
      ['Tall bookcase', '1,120 / 1,430'],
    ],
    'Made to measure': ['Add 15% for a change of size. We take a 30% deposit and deliver in six to eight weeks.'],
  },
};

export const CARE_GUIDE: Guide = {
  title: 'Care guide',
  subtitle: 'What to tell a customer about oiled wood',
  sections: {
    'Every week': ['Wipe along the grain with a barely damp cloth, then dry it. Kitchen sprays strip the oil.'],
    'Twice a year': [
      'Rub in a thin coat of hardwax oil, wait ten minutes and buff off the rest. Leave the surface bare overnight.',
    ],
    'Small accidents': [
      'A pale water ring usually fades in a week. If it stays, smooth it with a fine pad and oil the spot.',
      'A shallow dent rises under a damp cloth and a warm iron. Try ten seconds at a time.',
    ],
    'Where it stands': [
      'Keep solid wood half a metre from radiators. It moves with the seasons, so a drawer can be a little tighter in summer.',
    ],
  },
};

export const TRADE_TERMS: Guide = {
  title: 'Trade terms',
  subtitle: 'For hotels, restaurants and interior designers. Internal.',
  sections: {
    'Discount by order value, in pounds': [
      ['3,000 to 7,499', '10%'],
      ['7,500 to 19,999', '15%'],
      ['20,000 and above', 'Ask Maya'],
    ],
    Payment: ['A first order needs a 50% deposit. From the second order, the balance is due 30 days after delivery.'],
    'What is included': [
      'One site visit, finish samples and a single delivery. Quote each further delivery from the delivery zones.',
    ],
  },
};

export const MACHINE_SAFETY: Guide = {
  title: 'Machine safety',
  subtitle: 'Read this before your first shift in the workshop',
  sections: {
    'Before you start': [
      'Use only the machines that Owen has signed you off on. Turn on the extraction, check the guard and find the stop button.',
      'Wear eye and ear protection. Tie back long hair, and take off gloves and rings.',
    ],
    'While you work': [
      'Use a push stick near a blade. Never reach over a running cutter, and never speak to someone in the middle of a cut.',
    ],
    'When you finish': [
      'Isolate the power before you change a blade or clear a jam. Put oily rags in the red metal bin: in a pile they can catch fire.',
    ],
    'If something is wrong': ['Stop the machine, hang the red tag on it and raise an urgent request in the helpdesk.'],
  },
};

export const DELIVERY_CHECKLIST: Guide = {
  title: 'Delivery checklist',
  subtitle: 'From the loading bay to the living room',
  sections: {
    'Before you leave': [
      '1. Match each piece to its order number and photograph it.',
      '2. Wrap the corners, and strap table tops upright.',
      '3. Ring the customer when you are 30 minutes away.',
    ],
    'At the door': [
      '4. Walk the route first and lay the floor runners.',
      '5. Assemble the piece, level it and fit the felt pads.',
      '6. Look it over with the customer and hand them the care guide.',
    ],
    'If there is damage': ['Photograph it, apologise, and message Maya before you drive away.'],
  },
};

export const EXPENSES_POLICY: Guide = {
  title: 'Expenses policy',
  subtitle: 'What you can claim, and how',
  sections: {
    'Limits, in pounds': [
      ['Lunch on a day away', '12'],
      ['Evening meal', '25'],
      ['Hotel, per night', '110'],
      ['Tools or materials, without asking', '50'],
    ],
    'How to claim': [
      'Raise a request in the helpdesk with a photo of the receipt. Claims made by the 20th are paid at the end of that month.',
    ],
  },
};

import { buildQuizLesson, buildTextLesson, type SampleCourse } from './sample-course.ts';

export const WELCOME_COURSE: SampleCourse = {
  title: 'Welcome to Alder & Oak',
  description: 'Who does what, how an order moves and the woods we work with.',
  lessons: [
    buildTextLesson(
      'From order to doorstep',
      [
        'paragraph',
        'We make solid wood furniture, sell it ourselves and deliver it in our own vans. A made-to-measure order takes *six weeks* and passes through every team.',
      ],
      [
        'numbered_list',
        '*Showroom and Sales* agree the size, wood and finish, and take the deposit.',
        '*The Office* confirms the drawing with the customer and orders the timber.',
        '*The Workshop* lets the boards settle for a week, then builds and oils the piece.',
        '*Delivery* carries it in, levels it and takes the packaging away.',
      ],
      ['quote', 'If a date is going to slip, the customer hears it from us on the day we find out.'],
    ),
    buildTextLesson(
      'Know your woods',
      [
        'paragraph',
        'Customers ask everyone about wood, whether you drive the van or do the books. Three answers cover most of it.',
      ],
      ['subheading', 'Oak'],
      [
        'paragraph',
        'Hard, heavy and forgiving. It deepens to a honey colour. Suggest it for a family table, and warn that wet iron leaves black marks on it.',
      ],
      ['subheading', 'Ash'],
      [
        'paragraph',
        'Pale and springy, with a long open grain. It bends well under steam, which is why our chair backs are made of it.',
      ],
      ['subheading', 'Walnut'],
      [
        'paragraph',
        'Dark, smooth and a little softer. It *gets lighter* in sunshine, so ask where the piece will stand.',
      ],
      [
        'quote',
        'The care is the same for all three: a damp cloth, no sprays, and a thin coat of hardwax oil twice a year.',
      ],
    ),
    buildTextLesson(
      'Your first week',
      ['paragraph', 'Nobody expects you to be quick yet. By Friday, we would like you to have done these:'],
      [
        'bullet_list',
        '*Check in* on Home when you arrive, and check out when you leave.',
        'Say hello in your team’s chat.',
        'Spend a morning in the workshop and an afternoon on a van.',
        'Raise a *Helpdesk request* for anything you are missing: keys, boots or a login.',
      ],
      ['paragraph', 'When something looks odd, ask. New people notice what the rest of us have stopped seeing.'],
    ),
    buildQuizLesson('Three quick questions', 60, [
      {
        prompt: 'How long does a made-to-measure order take?',
        options: ['Two weeks', 'Six weeks', 'Three months'],
        correctIndexes: [1],
        explanation: 'See “From order to doorstep”.',
      },
      {
        prompt: 'Which wood gets lighter in sunshine?',
        options: ['Oak', 'Ash', 'Walnut'],
        correctIndexes: [2],
        explanation: 'It is the darkest of the three.',
      },
      {
        prompt: 'How should a customer look after oiled wood?',
        options: ['A damp cloth', 'Furniture spray', 'Hardwax oil twice a year'],
        correctIndexes: [0, 2],
        explanation: 'Sprays leave a film that fresh oil cannot get through.',
      },
    ]),
  ],
};

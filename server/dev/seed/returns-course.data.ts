import { buildQuizLesson, buildTextLesson, type SampleCourse } from './sample-course.ts';

export const RETURNS_COURSE: SampleCourse = {
  title: 'Handling returns',
  description: 'What to check, what to say and when to refund.',
  lessons: [
    buildTextLesson(
      'Our returns promise',
      [
        'paragraph',
        'Nobody enjoys sending a table back. By the time a customer writes to us, they have waited weeks for it, cleared a room and been let down. *Our job is to make the next part easy.*',
      ],
      ['heading', 'What we promise'],
      [
        'bullet_list',
        '*30 days* to return anything from stock, for any reason.',
        '*Free collection* when the fault is ours.',
        '*Ten years* on joints and frames, made-to-measure pieces included.',
      ],
      ['heading', 'Your first reply'],
      [
        'numbered_list',
        'Say sorry, once, and mean it.',
        'Ask for two photos: the whole piece, and the problem up close.',
        'Say when they will hear from you, and set a follow-up for that time.',
      ],
      [
        'quote',
        '“I’m sorry it arrived like that. Send me two photos and I’ll have an answer for you by noon tomorrow.”',
      ],
      ['paragraph', 'Never blame the driver or the workshop. To the customer, all of us are Alder & Oak.'],
    ),
    { title: 'Inspecting a returned piece', fileName: 'inspecting-a-returned-piece.mp4', durationSec: 40 },
    buildTextLesson(
      'Refund, repair or replace',
      [
        'paragraph',
        'Most people who report a fault still want the piece. Start with the remedy that lets them keep it, and move on as soon as they say no.',
      ],
      ['subheading', 'Repair'],
      [
        'paragraph',
        'Scratches, small dents and sticking drawers take under an hour to fix *at the customer’s home*. It costs them nothing, and we can usually come within a week.',
      ],
      ['subheading', 'Replace'],
      [
        'paragraph',
        'A split panel, a warped top or the wrong size means a new piece. The customer keeps the old one until it arrives, so nobody eats off their lap for six weeks.',
      ],
      ['subheading', 'Refund'],
      [
        'paragraph',
        'Money goes back *the way it came*, within five working days of the inspection. Above £1,500, ask a manager first.',
      ],
      [
        'quote',
        'Knots, changes of colour and slight movement between seasons are how solid wood behaves. Explain that kindly, and offer a visit if they are still worried.',
      ],
    ),
    buildQuizLesson('Check what you learned', 80, [
      {
        prompt: 'How long does a customer have to return a piece from stock?',
        options: ['14 days', '30 days', '90 days'],
        correctIndexes: [1],
        explanation: 'It is the first point of our returns promise.',
      },
      {
        prompt: 'A table arrives with a scratched top. What do you offer first?',
        options: [
          'A full refund',
          'A free repair at their home',
          'A discount on the next order',
          'A claim form for the carrier',
        ],
        correctIndexes: [1],
        explanation: 'Start with the remedy that lets them keep the piece.',
      },
      {
        prompt: 'What belongs in your first reply?',
        options: ['An apology', 'Whose fault it was', 'A request for photos', 'When they will hear from you'],
        correctIndexes: [0, 2, 3],
        explanation: 'The first reply has three parts, and it never blames a colleague.',
      },
      {
        prompt: 'A sideboard has just come back. What is the first check?',
        options: ['Photograph it', 'Count the fittings', 'Test the joints'],
        correctIndexes: [0],
        explanation: 'We need a record of its condition before anyone moves it.',
      },
      {
        prompt: 'When does a refund need a manager?',
        options: ['Always', 'Above £500', 'Above £1,500'],
        correctIndexes: [2],
        explanation: 'You can settle most refunds yourself. The limit is in “Refund, repair or replace”.',
      },
    ]),
  ],
};

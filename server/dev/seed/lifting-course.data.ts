import { buildQuizLesson, buildTextLesson, type SampleCourse } from './sample-course.ts';

export const LIFTING_COURSE: SampleCourse = {
  title: 'Lifting and carrying safely',
  description: 'Move heavy furniture without hurting yourself, your partner or the piece.',
  lessons: [
    buildTextLesson(
      'Before you lift',
      [
        'paragraph',
        'Our six-seat oak table weighs about 60 kg. The safest lift is the one you avoid, so spend a minute on these first.',
      ],
      [
        'numbered_list',
        '*Read the label.* In our company, anything over 20 kg takes two people.',
        '*Make it lighter.* Take out drawers and shelves, and unbolt the legs.',
        '*Use wheels* for as much of the way as you can.',
        '*Walk the route.* Prop doors open, move rugs and choose where to rest.',
      ],
      ['quote', 'You can always refuse a lift. We would rather deliver tomorrow than have you hurt today.'],
    ),
    buildTextLesson(
      'Lifting as a pair',
      [
        'paragraph',
        'Agree who calls before anyone bends. The caller says *“ready, lift”* and *“ready, down”*. Either of you can say *“stop”*.',
      ],
      ['heading', 'The lift'],
      [
        'bullet_list',
        'Stand with your feet apart, one a little ahead.',
        'Bend at the hips and knees, and hold the frame, never a top or a handle.',
        'Keep the load close to your waist.',
        'Turn by moving your feet. Don’t twist.',
      ],
      ['heading', 'On stairs'],
      [
        'paragraph',
        'The person below carries more of the weight and sets the pace. Take one step at a time, and put the piece down on every landing.',
      ],
      ['paragraph', 'Report every twinge and near miss in Helpdesk on the same day, so that we can fix the cause.'],
    ),
    buildQuizLesson('Safety check', 100, [
      {
        prompt: 'What do you do before moving a chest of drawers?',
        options: ['Take out the drawers', 'Walk the route', 'Test its weight by the handles'],
        correctIndexes: [0, 1],
        explanation: 'Make it lighter and clear the way. Handles are not made to carry weight.',
      },
      {
        prompt: 'Who can stop a lift?',
        options: ['Only the caller', 'Either person', 'Only a manager'],
        correctIndexes: [1],
        explanation: 'Whoever feels their grip going knows first.',
      },
      {
        prompt: 'Who sets the pace on stairs?',
        options: ['The person below', 'The person above'],
        correctIndexes: [0],
        explanation: 'It is whoever carries more of the weight.',
      },
    ]),
  ],
};

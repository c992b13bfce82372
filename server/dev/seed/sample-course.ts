import { randomUUID } from 'node:crypto';
import type { CourseInput } from '../../src/modules/learning/courses.schemas.ts';
import type { TextBlock, TextSpan } from '../../src/modules/learning/formatted-text.schemas.ts';
import type { LessonInput } from '../../src/modules/learning/lessons.schemas.ts';
import type { QuestionSource } from '../../src/modules/learning/quiz.schemas.ts';

export interface SampleVideo {
  title: string;
  /** A file in `assets/`. */
  fileName: string;
  durationSec: number;
}

export interface SampleCourse extends CourseInput {
  lessons: (LessonInput | SampleVideo)[];
}

interface SampleQuestion {
  prompt: string;
  options: string[];
  correctIndexes: number[];
  explanation: string;
}

/** The text between two asterisks is bold. */
function parseSpans(line: string): TextSpan[] {
  return line
    .split('*')
    .map((text, index) => (index % 2 === 1 ? { text, isBold: true } : { text }))
    .filter(({ text }) => text !== '');
}

export function buildTextLesson(title: string, ...blocks: [TextBlock['type'], ...lines: string[]][]): LessonInput {
  return {
    type: 'text',
    title,
    content: { blocks: blocks.map(([type, ...lines]) => ({ type, lines: lines.map(parseSpans) })) },
  };
}

function buildQuestion({ options, correctIndexes, ...question }: SampleQuestion): QuestionSource {
  return {
    ...question,
    id: randomUUID(),
    isMultipleChoice: correctIndexes.length > 1,
    options: options.map((text, index) => ({ id: randomUUID(), text, isCorrect: correctIndexes.includes(index) })),
  };
}

export function buildQuizLesson(title: string, passMark: number, questions: SampleQuestion[]): LessonInput {
  return { type: 'quiz', title, passMark, content: { questions: questions.map(buildQuestion) } };
}

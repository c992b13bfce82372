import { LoadingOverlay } from '@mantine/core';
import { lazy, type ReactElement, Suspense } from 'react';
import type { LessonDraft } from './lesson-panel.tsx';
import { QuizPanel } from './quiz/quiz-panel.tsx';
import { VideoPanel } from './video/video-panel.tsx';

// The text editor is a large library, so it is loaded on first use.
const TextPanel = lazy(async () => ({ default: (await import('./text/text-panel.tsx')).TextPanel }));

export interface LessonTarget {
  lessonId: string;
  draft: LessonDraft;
}

interface LessonEditorProps extends LessonTarget {
  courseId: string;
  onClose: () => void;
}

export function LessonEditor({ draft, ...panelProps }: LessonEditorProps): ReactElement {
  switch (draft.type) {
    case 'text':
      return (
        <Suspense fallback={<LoadingOverlay visible />}>
          <TextPanel {...panelProps} draft={draft} />
        </Suspense>
      );
    case 'video':
      return <VideoPanel {...panelProps} draft={draft} />;
    case 'quiz':
      return <QuizPanel {...panelProps} draft={draft} />;
  }
}

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline, IoEyeOutline, IoTrashOutline } from 'react-icons/io5';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { RowMenu } from '../../components/row-menu.tsx';
import { showErrorToast } from '../../components/toasts.ts';
import { type Course, deleteLesson, type LessonSummary, reorderLessons } from '../../generated/index.ts';
import { listMoveActions } from './move-actions.ts';

interface LessonMenuProps {
  course: Course;
  lesson: LessonSummary;
  onEdit: () => void;
  onPreview: (lessonIndex: number) => void;
}

export function LessonMenu({
  course: { id: courseId, lessons },
  lesson,
  onEdit,
  onPreview,
}: LessonMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const lessonIndex = lessons.indexOf(lesson);
  const reorderMutation = useMutation({
    mutationFn: (orderedLessons: LessonSummary[]) =>
      reorderLessons({ path: { courseId }, body: { lessonIds: orderedLessons.map(({ id }) => id) } }),
    onError: showErrorToast,
  });

  return (
    <>
      <RowMenu
        name={lesson.title}
        actions={[
          { label: t('common.edit'), icon: IoCreateOutline, onSelect: onEdit },
          { label: t('courses.preview.title'), icon: IoEyeOutline, onSelect: () => onPreview(lessonIndex) },
          ...listMoveActions(t, lessons, lessonIndex, reorderMutation.mutate),
          { label: t('common.delete'), icon: IoTrashOutline, isDestructive: true, onSelect: () => setIsDeleting(true) },
        ]}
      />
      {isDeleting && (
        <MutationDialog
          title={t('courses.deletion.title', { title: lesson.title })}
          description={t('courses.lessons.deletionDescription')}
          confirmLabel={t('common.delete')}
          mutationFn={() => deleteLesson({ path: { courseId, lessonId: lesson.id } })}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

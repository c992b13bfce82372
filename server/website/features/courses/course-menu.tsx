import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { RowMenu } from '../../components/row-menu.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { deleteCourse, type NewCourse } from '../../generated/index.ts';
import { CoursePanel } from './course-panel.tsx';

export function CourseMenu({ course }: { course: NewCourse }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [action, setAction] = useState<'edit' | 'delete' | null>(null);
  const closeAction = (): void => setAction(null);

  function handleDeletion(): void {
    showSuccessToast(t('courses.deletion.done'));
    void navigate('/courses', { replace: true });
  }

  return (
    <>
      <RowMenu
        name={course.title}
        actions={[
          { label: t('courses.editDetails'), icon: IoCreateOutline, onSelect: () => setAction('edit') },
          { label: t('common.delete'), icon: IoTrashOutline, isDestructive: true, onSelect: () => setAction('delete') },
        ]}
      />
      {action === 'edit' && <CoursePanel course={course} onClose={closeAction} />}
      {action === 'delete' && (
        <MutationDialog
          title={t('courses.deletion.title', { title: course.title })}
          description={t('courses.deletion.description')}
          confirmLabel={t('common.delete')}
          mutationFn={() => deleteCourse({ path: { courseId: course.id } })}
          onSuccess={handleDeletion}
          onClose={closeAction}
        />
      )}
    </>
  );
}

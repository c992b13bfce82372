import { Anchor, Badge, Box, Button, Group, Progress, Stack, Text, ThemeIcon } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoSchool } from 'react-icons/io5';
import { Link } from 'react-router';
import { fetchAllPages } from '../../api/pagination.ts';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { type CourseSummary, type EnrollmentCounts, listCourses } from '../../generated/index.ts';
import { CourseMenu } from './course-menu.tsx';
import { CoursePanel } from './course-panel.tsx';

function CourseLink({ id, title, description }: CourseSummary): ReactElement {
  return (
    <Anchor component={Link} to={`/courses/${id}`} c="inherit" underline="never">
      <Group gap="sm" wrap="nowrap">
        <ThemeIcon variant="light" color="success" size={40} radius="md">
          <IoSchool size={20} />
        </ThemeIcon>
        <Box miw={0}>
          <Text fw={600} lineClamp={2}>
            {title}
          </Text>
          <Text size="sm" c="dimmed" lineClamp={1}>
            {description}
          </Text>
        </Box>
      </Group>
    </Anchor>
  );
}

function CompletionSummary({ toDo, overdue, completed }: EnrollmentCounts): ReactElement {
  const { t } = useTranslation();
  const total = toDo + completed;
  if (total === 0) return <Badge color="neutral">{t('courses.unassigned')}</Badge>;

  const label = t('courses.completedCount', { completedCount: completed, total });
  return (
    <Stack gap={6}>
      <Group justify="space-between" gap="xs">
        <Text size="sm">{label}</Text>
        {overdue > 0 && <Badge color="danger">{t('courses.overdueCount', { count: overdue })}</Badge>}
      </Group>
      <Progress
        size="sm"
        color={toDo === 0 ? 'var(--kontor-success)' : 'var(--kontor-primary)'}
        value={(completed * 100) / total}
        aria-label={label}
      />
    </Stack>
  );
}

function CourseCell({ course }: { course: CourseSummary }): ReactElement {
  return (
    <Stack gap="xs">
      <CourseLink {...course} />
      <Box hiddenFrom="md" pl={52}>
        <CompletionSummary {...course.enrollmentCounts} />
      </Box>
    </Stack>
  );
}

export function CoursesPage(): ReactElement {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const coursesQuery = useQuery({
    queryKey: ['courses'],
    queryFn: () => fetchAllPages((query) => listCourses({ query })),
  });
  const columns: TableColumn<CourseSummary>[] = [
    { header: t('courses.columns.course'), renderCell: (course) => <CourseCell course={course} /> },
    { header: t('courses.columns.lessons'), width: 100, isSecondary: true, renderCell: (course) => course.lessonCount },
    {
      header: t('courses.columns.progress'),
      width: 280,
      isSecondary: true,
      renderCell: (course) => <CompletionSummary {...course.enrollmentCounts} />,
    },
  ];

  return (
    <Page
      title={t('courses.title')}
      description={t('courses.description')}
      actions={
        <Button leftSection={<IoAdd size={20} />} onClick={() => setIsCreating(true)}>
          {t('courses.create')}
        </Button>
      }
    >
      <QueryView query={coursesQuery}>
        {(courses) => (
          <DataTable
            label={t('courses.title')}
            rows={courses}
            columns={columns}
            renderActions={(course) => <CourseMenu course={course} />}
            emptyState={<EmptyState icon={IoSchool} {...t('courses.empty', { returnObjects: true })} />}
          />
        )}
      </QueryView>
      {isCreating && <CoursePanel onClose={() => setIsCreating(false)} />}
    </Page>
  );
}

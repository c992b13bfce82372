import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';
import { CoursePage } from './course.page.tsx';
import { CoursesPage } from './courses.page.tsx';

export function CoursesRouter(): ReactElement {
  return (
    <Routes>
      <Route path=":courseId" element={<CoursePage />} />
      <Route path="*" element={<CoursesPage />} />
    </Routes>
  );
}

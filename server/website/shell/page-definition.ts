import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';

/** An entry of the navigation. `pages.ts` lists them. */
export interface PageDefinition {
  /** The first segment under /web/. The component also receives deeper paths, for its own `<Routes>`. */
  path: string;
  titleKey: Extract<ParseKeys, `${string}.title`>;
  icon: IconType;
  minimumRole: 'manager' | 'admin';
  Component: ComponentType;
}

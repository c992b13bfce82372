import { Anchor, Breadcrumbs, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronForward } from 'react-icons/io5';
import { useDirectoryPath } from './documents.queries.ts';

interface DirectoryBreadcrumbProps {
  directoryId: string | null;
  onOpen: (directoryId: string | null) => void;
}

export function DirectoryBreadcrumb({ directoryId, onOpen }: DirectoryBreadcrumbProps): ReactElement {
  const { t } = useTranslation();
  const segments = [{ id: null, name: t('documents.title') }, ...useDirectoryPath(directoryId)];

  return (
    <Breadcrumbs
      role="navigation"
      aria-label={t('documents.path')}
      separator={<IoChevronForward />}
      separatorMargin={6}
    >
      {segments.map(({ id, name }) =>
        id === directoryId ? (
          <Text key={id} aria-current="location" size="sm" maw={240} truncate>
            {name}
          </Text>
        ) : (
          <Anchor
            key={id}
            component="button"
            type="button"
            size="sm"
            fw={600}
            maw={240}
            truncate
            onClick={() => onOpen(id)}
          >
            {name}
          </Anchor>
        ),
      )}
    </Breadcrumbs>
  );
}

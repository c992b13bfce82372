import type { ReactElement } from 'react';
import { Pill } from '@/components/display/pill';
import { Column } from '@/components/layout/stack';
import type { Tag } from '@/infrastructure/api/generated';

interface TagPillsProps {
  tags: Tag[];
  /** Further tags show as "+2". */
  maxCount?: number;
}

/** One pill per tag. The parent lays them out. */
export function TagPills({ tags, maxCount = tags.length }: TagPillsProps): ReactElement {
  return (
    <>
      {tags.slice(0, maxCount).map(({ id, name, tone }) => (
        <Pill key={id} label={name} tone={tone} />
      ))}
      {tags.length > maxCount && (
        // The wrapper keeps the count whole when the names are truncated.
        <Column>
          <Pill label={`+${tags.length - maxCount}`} />
        </Column>
      )}
    </>
  );
}

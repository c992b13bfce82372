import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { Tone } from '@/styles/theme';

interface TimelineRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  tone: Tone;
  occurredAt?: string;
}

export function TimelineRow({ icon, tone, occurredAt, trailing, ...rowProps }: TimelineRowProps): ReactElement {
  const { formatTimeOrDay } = useFormatters();
  return (
    <ListRow
      isCompact
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      trailing={
        <>
          {occurredAt !== undefined && (
            <AppText variant="caption" color="textMuted">
              {formatTimeOrDay(occurredAt)}
            </AppText>
          )}
          {trailing}
        </>
      }
    />
  );
}

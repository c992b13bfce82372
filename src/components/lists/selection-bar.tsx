import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { AppText } from '../display/app-text';
import { useStyles as useHeaderStyles } from '../layout/screen-header.styles';
import { Column, Row } from '../layout/stack';
import type { RowAction } from './row-action';
import { RowActionButton } from './row-action-button';
import { useStyles } from './selection-bar.styles';
import { MAX_SELECTION_COUNT, type Selection } from './use-selection.hook';

/** Replaces a screen's header while items are selected. */
export function SelectionHeader<TItem>({ selection }: { selection: Selection<TItem> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const headerStyles = useHeaderStyles();
  const count = selection.selectedItems.length;
  return (
    <Row gap="xs" style={[headerStyles.detailHeader, styles.header]}>
      <IconButton icon="close" label={t('selection.clear')} onPress={selection.clearSelection} />
      <Column isFlexible aria-live="polite">
        <AppText variant="title" role="heading" numberOfLines={1}>
          {t('selection.count', { count })}
        </AppText>
        {count === MAX_SELECTION_COUNT && (
          <AppText variant="caption" color="textMuted">
            {t('selection.limitReached')}
          </AppText>
        )}
      </Column>
      <Button variant="text" label={t('selection.selectAll')} onPress={selection.selectAllItems} />
    </Row>
  );
}

/** The bulk actions, for a screen's footer. */
export function SelectionBar({ actions }: { actions: RowAction[] }): ReactElement {
  return (
    <Row gap="xs" role="toolbar">
      {actions.map((action) => (
        <RowActionButton key={action.label} {...action} />
      ))}
    </Row>
  );
}

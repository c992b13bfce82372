import { Button, Paper, Table, VisuallyHidden } from '@mantine/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './data-table.module.css';

const PAGE_SIZE = 100;

export interface TableColumn<TRow> {
  header: string;
  renderCell: (row: TRow) => ReactNode;
  width?: number | string;
  /** Hides the column on narrow screens. */
  isSecondary?: boolean;
}

interface DataTableProps<TRow> {
  label: string;
  rows: TRow[];
  columns: TableColumn<TRow>[];
  renderActions?: (row: TRow) => ReactNode;
  emptyState: ReactNode;
}

export function DataTable<TRow extends { id: string }>(props: DataTableProps<TRow>): ReactElement {
  const { label, rows, columns, renderActions, emptyState } = props;
  const { t } = useTranslation();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_SIZE);
  if (rows.length === 0) return <Paper withBorder>{emptyState}</Paper>;

  return (
    <Paper withBorder className={classes.card}>
      <Table aria-label={label} verticalSpacing="sm" horizontalSpacing="xs" className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, width, isSecondary }) => (
              <Table.Th key={header} w={width} visibleFrom={isSecondary ? 'md' : undefined}>
                {header}
              </Table.Th>
            ))}
            {renderActions && (
              <Table.Th w={44}>
                <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.slice(0, visibleRowCount).map((row) => (
            <Table.Tr key={row.id}>
              {columns.map(({ header, renderCell, isSecondary }) => (
                <Table.Td key={header} visibleFrom={isSecondary ? 'md' : undefined}>
                  {renderCell(row)}
                </Table.Td>
              ))}
              {renderActions && <Table.Td p={0}>{renderActions(row)}</Table.Td>}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {rows.length > visibleRowCount && (
        <Button variant="subtle" fullWidth my="xs" onClick={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}>
          {t('common.showMore')}
        </Button>
      )}
    </Paper>
  );
}

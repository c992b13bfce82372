import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ContactField, ContactImportDetail } from '@/infrastructure/api/generated';
import { zContactImportTarget } from '@/infrastructure/api/generated/zod.gen';
import { assignTarget } from '../column-targets';
import { useStyles } from './column-list.styles';

interface ColumnListProps {
  columns: ContactImportDetail['columns'];
  fields: ContactField[];
  targets: string[];
  onChange: (targets: string[]) => void;
}

export function ColumnList({ columns, fields, targets, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const options = [
    ...zContactImportTarget.options.map((value) => ({ value, label: t(`contactImport.targets.${value}`) })),
    ...fields.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const titles = columns.map(({ header }, index) => header || t('contactImport.mapping.column', { number: index + 1 }));

  function openColumn(index: number): void {
    setSelectedIndex(index);
    sheet.openSheet();
  }

  function renderTarget(target: string | undefined): ReactElement {
    const isIgnored = target === 'ignore';
    return (
      <AppText
        variant="caption"
        weight="semibold"
        color={isIgnored ? 'neutral' : 'primary'}
        style={[styles.target, isIgnored && styles.ignoredTarget]}
      >
        {options.find(({ value }) => value === target)?.label}
      </AppText>
    );
  }

  return (
    <>
      <Card hasDividers>
        {columns.map(
          ({ samples, isEmpty }, index) =>
            !isEmpty && (
              <ListRow
                key={index}
                title={titles[index] ?? ''}
                subtitle={samples.join('\n')}
                trailing={renderTarget(targets[index])}
                hasChevron
                onPress={() => openColumn(index)}
              />
            ),
        )}
      </Card>
      <OptionSheet
        {...sheet.controlProps}
        title={titles[selectedIndex]}
        options={options}
        selectedValue={targets[selectedIndex]}
        onSelect={(target) => onChange(assignTarget(targets, selectedIndex, target))}
      />
    </>
  );
}

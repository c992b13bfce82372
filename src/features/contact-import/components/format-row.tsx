import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/lists/list-row';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ContactImportMapping } from '@/infrastructure/api/generated';

interface FormatRowProps<TFormat> {
  title: string;
  formats: TFormat[];
  selectedFormat: TFormat;
  onSelect: (format: TFormat) => void;
}

export function FormatRow<TFormat extends ContactImportMapping['dateOrder' | 'decimalSeparator']>({
  title,
  formats,
  selectedFormat,
  onSelect,
}: FormatRowProps<TFormat>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const getLabel = (format: ContactImportMapping['dateOrder' | 'decimalSeparator']): string =>
    t(`contactImport.formats.${format}`);
  const options = formats.map((value) => ({ value, label: getLabel(value) }));
  return (
    <>
      <ListRow title={title} subtitle={getLabel(selectedFormat)} hasChevron onPress={sheet.openSheet} />
      <OptionSheet
        {...sheet.controlProps}
        title={title}
        options={options}
        selectedValue={selectedFormat}
        onSelect={onSelect}
      />
    </>
  );
}

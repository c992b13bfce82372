import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../lists/list-row';
import { Toggle, type ToggleProps } from './toggle';

interface SwitchRowProps extends ToggleProps {
  description?: string;
  leading?: ReactNode;
}

export function SwitchRow({ description, leading, ...toggleProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={description}
      leading={leading}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}

import type { ReactElement } from 'react';
import logoUrl from '../assets/logo.svg';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}

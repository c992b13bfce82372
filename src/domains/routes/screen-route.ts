import type { ComponentType } from 'react';
import type { MemberRole } from '@/infrastructure/api/generated';
import type { ScreenProps, StackParams } from './route-params';

/** A screen of the stack. Each feature lists its own in `<feature>.routes.ts`. */
export type ScreenRoute = {
  [Name in keyof StackParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** `signed_out`, `anyone`, or the lowest role that has the screen. */
    access: 'signed_out' | 'anyone' | MemberRole;
    /** The deep link's path after `kontor://`. */
    path?: string;
  };
}[keyof StackParams];

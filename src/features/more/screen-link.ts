import type { ParseKeys } from 'i18next';
import type { IconName } from '@/components/display/icon';
import type { StackParams } from '@/domains/routes/route-params';
import type { Tone } from '@/styles/theme';

type ParameterlessRouteName = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams];

export interface ScreenLink {
  route: ParameterlessRouteName;
  titleKey: ParseKeys;
  icon: IconName;
  tone: Tone;
}

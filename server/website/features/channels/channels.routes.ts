import { IoChatbubblesOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { ChannelsPage } from './channels.page.tsx';

export const channelsPage: PageDefinition = {
  path: 'channels',
  titleKey: 'channels.title',
  icon: IoChatbubblesOutline,
  minimumRole: 'admin',
  navigationIndex: 3,
  Component: ChannelsPage,
};

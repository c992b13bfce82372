import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';
import { zChannelType } from '../../generated/zod.gen.ts';
import { ChannelEditorPage } from './channel-editor.page.tsx';
import { ChannelListPage } from './channel-list.page.tsx';

export function ChannelsRouter(): ReactElement {
  return (
    <Routes>
      {zChannelType.options.map((type) => (
        <Route key={type} path={`${type}/:channelId`} element={<ChannelEditorPage type={type} />} />
      ))}
      <Route path="*" element={<ChannelListPage />} />
    </Routes>
  );
}

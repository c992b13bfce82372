import type { ScreenRoute } from '@/domains/routes/screen-route';
import { AttachmentViewerScreen } from './screens/attachment-viewer.screen';
import { CameraScreen } from './screens/camera.screen';

export const attachmentsRoutes: ScreenRoute[] = [
  { name: 'AttachmentViewer', component: AttachmentViewerScreen, access: 'member' },
  { name: 'Camera', component: CameraScreen, access: 'member' },
];

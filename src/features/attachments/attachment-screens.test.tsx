import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { INITIAL_ZOOM, panZoom, scaleZoom } from '@/domains/attachments/zoom';
import { closeCurrentCall, openCurrentCall } from '@/domains/calls/current-call.store';
import { buildAttachment, buildFileDownload } from '@test/factories/attachment.factory';
import { CONNECTED_CALL } from '@test/factories/call.factory';
import { renderScreen } from '@test/render-screen';
import { adapters, server } from '@test/test-session';
import { pickProfilePhotoUri } from '@/features/settings/profile.service';
import { AttachmentViewerScreen } from './screens/attachment-viewer.screen';
import { CameraScreen } from './screens/camera.screen';

jest.mock('expo-camera', () => {
  const refusePermission = async () => ({ granted: false });
  return { useCameraPermissions: () => [null, refusePermission, refusePermission] };
});

beforeEach(closeCurrentCall);

function renderViewer(file) {
  server.respondTo(`GET /files/${file.storageKey}`, buildFileDownload());
  return renderScreen(AttachmentViewerScreen, { params: { file } });
}

describe('the attachment viewer', () => {
  it('downloads a PDF only the first time that it is opened', async () => {
    const file = buildAttachment();
    await renderViewer(file);
    await screen.findByLabelText('PDF');
    screen.unmount();

    await renderViewer(file);

    await screen.findByLabelText('PDF');
    expect(adapters.fileTransfer.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('hands a file without a preview to the share sheet', async () => {
    const file = buildAttachment({ kind: 'file', name: 'Order.xlsx' });
    await renderViewer(file);

    fireEvent.press(await screen.findByText('Open in another app'));

    await waitFor(() =>
      expect(adapters.fileTransfer.shareFile).toHaveBeenCalledWith(expect.stringMatching(/\/Order\.xlsx$/), file),
    );
  });

  it('offers other apps for a PDF that cannot be rendered', async () => {
    await renderViewer(buildAttachment());

    fireEvent(await screen.findByLabelText('PDF'), 'error');

    expect(screen.getByText('No preview for this file')).toBeOnTheScreen();
  });

  it('plays no video during a call', async () => {
    openCurrentCall(CONNECTED_CALL);

    await renderViewer(buildAttachment({ kind: 'video' }));

    expect(await screen.findByText('You can play this when the call ends.')).toBeOnTheScreen();
  });

  it('retries a failed download', async () => {
    adapters.fileTransfer.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
    await renderViewer(buildAttachment());

    fireEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
  });

  it('explains a deleted file', async () => {
    await renderScreen(AttachmentViewerScreen, { params: { file: buildAttachment() } });

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('zooming', () => {
  const viewport = { width: 400, height: 800, aspectRatio: 1 };

  it('keeps the focal point in position', () => {
    expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 400 }, viewport)).toEqual({ x: -100, y: 0, scale: 2 });
  });

  it("stops a drag at the picture's edges", () => {
    expect(panZoom({ x: 0, y: 0, scale: 3 }, { x: 900, y: -900 }, viewport)).toEqual({ x: 400, y: -200, scale: 3 });
  });

  it('never shrinks the picture below the viewport', () => {
    expect(scaleZoom({ x: 50, y: 0, scale: 2 }, 0.4, { x: 0, y: 0 }, viewport)).toEqual(INITIAL_ZOOM);
  });
});

describe('the camera', () => {
  it('stays closed during a call', async () => {
    openCurrentCall(CONNECTED_CALL);

    await renderScreen(CameraScreen, { params: { draftKey: 'test' } });

    expect(await screen.findByText('You can take a photo when the call ends.')).toBeOnTheScreen();
  });

  it('takes no profile photo during a call', async () => {
    openCurrentCall(CONNECTED_CALL);
    await renderScreen(() => null);

    await act(() => pickProfilePhotoUri('camera'));

    expect(screen.getByText('Finish your call first.')).toBeOnTheScreen();
  });

  it('opens the system settings after a refusal', async () => {
    await renderScreen(CameraScreen, { params: { draftKey: 'test' } });

    fireEvent.press(await screen.findByText('Open Settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

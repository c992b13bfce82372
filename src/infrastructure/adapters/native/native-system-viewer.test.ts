import { shareAsync } from 'expo-sharing';
import { openInSystemViewer } from './native-system-viewer';

const mockOpenViewer = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Only the current platform's method exists, so a call to the other one fails.
jest.mock('react-native-blob-util', () =>
  jest.requireActual('react-native').Platform.select({
    ios: { ios: { openDocument: (path) => mockOpenViewer(path) } },
    android: { android: { actionViewIntent: (path) => mockOpenViewer(path) } },
  }),
);

it("hands a decoded path to the platform's viewer", async () => {
  await openInSystemViewer('file:///documents/Zones%20%232.csv', 'text/csv');

  expect(mockOpenViewer).toHaveBeenCalledWith('/documents/Zones #2.csv');
});

it('opens the share sheet when the phone has no viewer', async () => {
  mockOpenViewer.mockRejectedValueOnce(new Error('No app installed for text/csv'));

  await openInSystemViewer('file:///documents/Zones.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/Zones.csv', { mimeType: 'text/csv' });
});

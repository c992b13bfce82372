import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAttachment, buildFileDownload } from '@test/factories/attachment.factory';
import { CONNECTED_CALL } from '@test/factories/call.factory';
import {
  getRecordingPermissionsAsync,
  players,
  recorder,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from '@test/fake-expo-audio';
import { setAppState } from '@test/mock-events';
import { renderComposer } from '@test/render-composer';
import { renderScreen } from '@test/render-screen';
import { adapters, server } from '@test/test-session';
import { Button } from '@/components/controls/button';
import { DetailHeader } from '@/components/layout/screen-header';
import { closeCurrentCall, openCurrentCall } from '../calls/current-call.store';
import { Composer } from '../messaging/components/composer';
import { AttachmentList } from './components/attachment-list';
import { usePlaybackStore } from './playback.store';

describe('recording a voice note', () => {
  const Stack = createNativeStackNavigator();

  function ThreadStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">
          {({ navigation }) => <Button label="Open thread" onPress={() => navigation.navigate('Thread')} />}
        </Stack.Screen>
        <Stack.Screen name="Thread">
          {() => (
            <>
              <DetailHeader />
              <Composer canRecord draftKey="test" placeholder="Message" onSend={jest.fn()} />
            </>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    );
  }

  function fireTouchEvent(eventName, nativeEvent) {
    return act(async () => fireEvent(screen.getByLabelText('Record a voice note'), eventName, { nativeEvent }));
  }

  async function holdMicrophone(durationMs) {
    await fireTouchEvent('responderGrant', { pageX: 350, timestamp: 0 });
    recorder.durationMillis = durationMs;
  }

  beforeEach(() => jest.clearAllMocks());
  afterEach(() => act(closeCurrentCall));

  it('sends on release', async () => {
    const onSend = await renderComposer();
    await holdMicrophone(3000);

    await fireTouchEvent('responderRelease', { timestamp: 3000 });

    await waitFor(() =>
      expect(onSend).toHaveBeenCalledWith('', [expect.objectContaining({ kind: 'audio', durationSec: 3 })]),
    );
  });

  it('discards on a slide to the left', async () => {
    await renderComposer();
    await holdMicrophone(3000);

    await fireTouchEvent('responderMove', { pageX: 200 });
    await fireTouchEvent('responderRelease', { timestamp: 3000 });

    expect(recorder.isRecording).toBe(false);
    expect(adapters.fileTransfer.copyToDocuments).not.toHaveBeenCalled();
  });

  it('moves the recording to the draft at five minutes', async () => {
    const onSend = await renderComposer();

    await holdMicrophone(300_000);

    expect(await screen.findByLabelText('Remove Voice note.m4a')).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
  });

  it('moves the recording to the draft when a call starts', async () => {
    await renderComposer();
    await holdMicrophone(3000);

    act(() => openCurrentCall(CONNECTED_CALL));

    expect(await screen.findByLabelText('Remove Voice note.m4a')).toBeOnTheScreen();
  });

  it('leaves the audio mode to the call that stopped it', async () => {
    await renderComposer();
    await holdMicrophone(3000);
    setAudioModeAsync.mockClear();

    act(() => openCurrentCall(CONNECTED_CALL));

    await screen.findByLabelText('Remove Voice note.m4a');
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  it('asks before its screen is left', async () => {
    await renderScreen(ThreadStack);
    fireEvent.press(screen.getByText('Open thread'));
    await holdMicrophone(3000);

    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Discard')).toBeOnTheScreen();
  });

  it('keeps the screen on', async () => {
    await renderComposer();

    await holdMicrophone(3000);

    expect(adapters.callMedia.isScreenKeptOn).toBe(true);
  });

  it('does not request a granted permission again', async () => {
    await renderComposer();
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: true });

    await holdMicrophone(3000);

    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it("offers buttons after a screen reader's activation", async () => {
    await renderComposer();

    await fireTouchEvent('accessibilityAction', { actionName: 'activate' });

    expect(screen.getByLabelText('Send voice note')).toBeOnTheScreen();
  });

  it('offers Open Settings when the microphone is refused', async () => {
    await renderComposer();
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await holdMicrophone(0);

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });
});

describe('playing a voice note', () => {
  beforeEach(async () => {
    const files = [24, 8].map((durationSec) => buildAttachment({ kind: 'audio', durationSec }));
    for (const { storageKey } of files) server.respondTo(`GET /files/${storageKey}`, buildFileDownload());
    await renderScreen(() => <AttachmentList files={files} />);
    players.length = 0;
    fireEvent.press(screen.getAllByLabelText('Play')[0]);
    await screen.findByLabelText('Pause');
  });

  it('stops when another starts', async () => {
    fireEvent.press(screen.getByLabelText('Play'));

    await waitFor(() => expect(players.map(({ status }) => status.playing)).toEqual([false, true]));
  });

  it('seeks to the touched part of the waveform', () => {
    const [seekBar] = screen.getAllByRole('slider');
    fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 100 } } });

    fireEvent(seekBar, 'responderRelease', { nativeEvent: { locationX: 75 } });

    expect(screen.getByText('0:18')).toBeOnTheScreen();
  });

  it('shows its position while paused', async () => {
    await act(() => players[0].seekTo(11));

    fireEvent.press(screen.getByLabelText('Pause'));

    expect(screen.getByText('0:11')).toBeOnTheScreen();
  });

  it('keeps the screen on only while it plays', () => {
    expect(adapters.callMedia.isScreenKeptOn).toBe(true);

    fireEvent.press(screen.getByLabelText('Pause'));

    expect(adapters.callMedia.isScreenKeptOn).toBe(false);
  });

  it('does not start when its download ends in the background', async () => {
    fireEvent.press(screen.getByLabelText('Play'));

    await setAppState('background');
    await waitFor(() => expect(usePlaybackStore.getState().playback.state).not.toBe('loading'));

    expect(players).toHaveLength(1);
  });

  it('pauses in the background', async () => {
    await setAppState('background');

    expect(players[0].status.playing).toBe(false);
  });

  it('continues from the position at which the background paused it', async () => {
    await act(() => players[0].seekTo(11));
    await setAppState('background');
    await setAppState('active');

    fireEvent.press(screen.getAllByLabelText('Play')[0]);

    await waitFor(() => expect(players[1]?.status).toMatchObject({ playing: true, currentTime: 11 }));
  });

  it('changes speed', () => {
    fireEvent.press(screen.getAllByLabelText('Playback speed: 1×')[0]);

    expect(players[0].status.playbackRate).toBe(1.5);
  });
});

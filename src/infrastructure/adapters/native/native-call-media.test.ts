import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

function createNativeModule(methodNames) {
  return Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn(() => true)]));
}

// Both libraries read their native module when they are imported.
const webRtcModule = (NativeModules.WebRTCModule = {
  ...createNativeModule([
    'addListener',
    'removeListeners',
    'peerConnectionInit',
    'mediaStreamRemoveTrack',
    'mediaStreamRelease',
    'mediaStreamTrackRelease',
  ]),
  getUserMedia: jest.fn((_constraints, onSuccess) => onSuccess('stream-1', [{ id: 'track-1', kind: 'video' }])),
});
const inCallModule = (NativeModules.InCallManager = createNativeModule([
  'start',
  'setForceSpeakerphoneOn',
  'startProximitySensor',
  'stopProximitySensor',
]));
jest.spyOn(console, 'log').mockImplementation();
jest.spyOn(console, 'debug').mockImplementation();
const { nativeCallMedia } = jest.requireActual('./native-call-media');
jest.spyOn(jest.requireActual('react-native-webrtc').permissions, 'request').mockResolvedValue(true);

describe('nativeCallMedia', () => {
  it('asks for Bluetooth headsets with the microphone, on Android only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    const requestAndroidPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    await nativeCallMedia.requestPermission('microphone');

    const expectedCalls = Platform.select({ ios: [], android: [['android.permission.BLUETOOTH_CONNECT']] });
    expect(requestAndroidPermission.mock.calls).toEqual(expectedCalls);
  });

  it('opens the requested camera', async () => {
    await nativeCallMedia.openCamera('environment');

    expect(webRtcModule.getUserMedia.mock.lastCall[0]).toMatchObject({ video: { facingMode: 'environment' } });
  });

  it('frees the native track on release', async () => {
    const camera = await nativeCallMedia.openCamera('user');

    camera.release();

    expect(webRtcModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-1');
  });

  it('reports a native ICE candidate as plain data', () => {
    const listeners = { onIceCandidate: jest.fn(), onConnectionStateChange: jest.fn(), onRemoteSource: jest.fn() };
    nativeCallMedia.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' }, listeners);
    const [, pcId] = webRtcModule.peerConnectionInit.mock.lastCall;
    const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

    DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId, candidate, sdp: {} });

    expect(listeners.onIceCandidate.mock.lastCall).toStrictEqual([candidate]);
  });

  it('starts the audio session with the ringback', () => {
    nativeCallMedia.startAudioSession({ hasRingback: true });

    expect(inCallModule.start).toHaveBeenCalledWith('audio', true, '_DTMF_');
  });

  it.each([
    ['forces the speaker', true, 1],
    ['returns to the default route, which may be a headset', false, 0],
  ])('%s', (_title, isOn, expectedFlag) => {
    nativeCallMedia.setSpeakerOn(isOn);

    expect(inCallModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(expectedFlag);
  });
});

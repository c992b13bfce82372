export const en = {
  openSettings: 'Open Settings',
  settingsUnavailable: 'Open your phone’s settings and choose Kontor.',
  camera: {
    title: 'Allow the camera',
    reason: 'Kontor needs the camera to take photos and make video calls. You can turn it on in Settings.',
  },
  microphone: {
    title: 'Allow the microphone',
    reason: 'Kontor needs the microphone to record your voice and make calls. You can turn it on in Settings.',
  },
  notifications: {
    title: 'Allow notifications',
    reason: 'Kontor needs notifications to tell you about messages and follow-ups. You can turn them on in Settings.',
  },
} as const;

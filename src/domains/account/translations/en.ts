export const en = {
  forgotPassword: 'Forgot password?',
  incorrectPassword: 'That password isn’t right',
  passwordRule: 'At least {{minLength}} characters',
  shortPassword: 'Use at least {{minLength}} characters',
  browserUnavailable: 'Couldn’t open a browser. Go to {{url}}',
  name: 'Your name',
  erasedMember: 'Deleted member',
  unlockWith: {
    face_id: 'Unlock with Face ID',
    touch_id: 'Unlock with Touch ID',
    fingerprint: 'Unlock with fingerprint',
    face: 'Unlock with your face',
    unspecified: 'Unlock with fingerprint or face',
  },
} as const;

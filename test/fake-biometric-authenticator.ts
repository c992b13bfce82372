export function createFakeBiometricAuthenticator() {
  const openPrompts = [];
  return {
    /** A test ends a prompt by calling its entry with the outcome. */
    openPrompts,
    getEnrolledType: async () => 'fingerprint',
    authenticateUser: () => new Promise((resolve) => openPrompts.push(resolve)),
  };
}

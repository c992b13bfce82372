// react-native-pdf decodes a path twice on iOS (%) and parses it as a URI on Android (:).
// On Android, expo-file-system passes the others to java.net.URI without encoding them.
const UNSUPPORTED_CHARACTERS = /[%:[\]^|]/g;

/** Returns the name under which a download is saved on the phone. */
export function getLocalFileName(name: string): string {
  return name.replace(UNSUPPORTED_CHARACTERS, '_');
}

import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Replaces `emitter.addEventListener`, and returns the function that emits an event. */
export function mockEvents(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

const emitAppState = mockEvents(AppState);

export function setAppState(appState) {
  AppState.currentState = appState;
  return emitAppState(appState);
}

import { render } from '@testing-library/react-native';
import { App } from '@/app';
import { adapters, server } from './test-session';

/** Renders the whole app from whatever is in storage. It imports every feature; prefer `renderScreen`. */
export function renderApp() {
  return render(<App adapters={adapters} apiUrl={server.url} />);
}

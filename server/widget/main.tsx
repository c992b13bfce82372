import { render } from 'preact';
import { configureApiClient } from './api-client.ts';
import { Widget } from './components/widget.tsx';
import styles from './styles/index.css?inline';
import { locale } from './translations/locale.ts';

function mountWidget(widgetKey: string): void {
  const host = document.createElement('kontor-chat');
  host.lang = locale;
  // The page sees the host, not a field, as the event's target, and would treat typing as its keyboard shortcuts.
  host.addEventListener('keydown', (event) => event.stopPropagation());

  // Unlike a <style> element, a constructed style sheet needs no 'unsafe-inline' in the page's CSP.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(styles);
  const shadowRoot = host.attachShadow({ mode: 'open' });
  shadowRoot.adoptedStyleSheets = [styleSheet];

  document.body.append(host);
  render(<Widget widgetKey={widgetKey} />, shadowRoot);
}

const script = document.currentScript;
const widgetKey = script?.dataset.widgetKey;
if (!(script instanceof HTMLScriptElement) || !widgetKey) {
  throw new Error('The Kontor widget requires a script tag with a data-widget-key attribute.');
}

configureApiClient(new URL(script.src).origin);
if (document.readyState === 'loading') document.addEventListener('DOMContentLoaded', () => mountWidget(widgetKey));
else mountWidget(widgetKey);

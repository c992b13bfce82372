/* Only an important declaration overrides the page's rules for the host element. */
:host {
  all: initial !important;
}

* {
  box-sizing: border-box;
  margin: 0;
}

.widget {
  --primary: #00338d;
  --primary-light: #0a5fcb;
  --primary-tint: #e4ebfa;
  --on-primary: #ffffff;
  --accent: #0087ff;
  --background: #f4f6fb;
  --surface: #ffffff;
  --input-background: #edf0f7;
  --border: #e3e7f0;
  --field-border: #858ea3;
  --text: #1e2538;
  --text-muted: #5b6478;
  --danger: #c02626;
  --danger-tint: #fde8e8;
  --warning: #955500;
  --warning-tint: #fff0d6;
  --star: #c77700;
  --badge: #d92d2d;
  --gradient: linear-gradient(135deg, var(--primary), var(--primary-light));
  --shadow: 0 12px 40px rgb(21 27 46 / 22%), 0 2px 6px rgb(21 27 46 / 10%);

  direction: ltr;
  color: var(--text);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

/* iOS zooms the page when a field with a smaller font gets the focus. */
input,
textarea {
  font-size: 16px;
}

button {
  cursor: pointer;
  transition:
    opacity 150ms,
    scale 150ms;
}

button:enabled:hover {
  opacity: 0.92;
}

button:enabled:active {
  scale: 0.96;
}

button:disabled {
  cursor: default;
  opacity: 0.45;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

button:focus-visible {
  outline-offset: 2px;
}

.icon {
  display: block;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.primary-button {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.text-button {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
}

.text-button.muted {
  color: var(--text-muted);
}

.error {
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}

.spinner {
  align-self: center;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

.visually-hidden {
  position: fixed;
  top: 0;
  left: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

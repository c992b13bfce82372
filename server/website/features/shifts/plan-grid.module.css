.card {
  overflow-x: auto;
}

.grid {
  width: 100%;
  min-width: 900px;
  table-layout: fixed;
  border-spacing: 0;
}

.grid :is(th, td) {
  padding: 4px;
  border-left: 1px solid var(--kontor-border);
  font-weight: normal;
}

.grid thead th {
  padding-block: 10px;
}

.grid tbody :is(th, td) {
  border-top: 1px solid var(--kontor-border);
}

.grid tr > :first-child {
  position: sticky;
  left: 0;
  z-index: 1;
  width: clamp(150px, 16vw, 200px);
  padding-inline: 12px 6px;
  border-left: 0;
  background: var(--kontor-surface);
  box-shadow: 1px 0 var(--kontor-border);
  text-align: start;
}

.grid [aria-current] {
  box-shadow: inset 0 -2px var(--kontor-primary);
  color: var(--kontor-primary);
}

.cell {
  position: relative;
  display: grid;
  gap: 4px;
}

.shift,
.add {
  display: grid;
  place-items: center;
  min-height: 44px;
  border-radius: 8px;
}

.shift {
  background: var(--kontor-primary-tint);
  color: var(--kontor-primary);
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}

.shift[data-period='afternoon'] {
  background: var(--kontor-teal-tint);
  color: var(--kontor-teal);
}

.shift[data-period='night'] {
  background: var(--kontor-violet-tint);
  color: var(--kontor-violet);
}

.shift:is(:hover, :active) {
  box-shadow: inset 0 0 0 1px currentColor;
}

.add {
  color: var(--kontor-text-muted);
  opacity: 0.45;
}

/* Beside a shift, the button appears on hover or focus. On a touch screen, the page's Add shift does the same. */
.shift + .add {
  position: absolute;
  right: -4px;
  bottom: -4px;
  width: 24px;
  min-height: 24px;
  border: 1px solid var(--kontor-border);
  opacity: 0;
  pointer-events: none;
}

.cell:hover .add,
.cell .add:focus-visible {
  background: var(--kontor-input-background);
  opacity: 1;
  pointer-events: auto;
}

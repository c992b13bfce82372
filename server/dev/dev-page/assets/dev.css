:root {
  color-scheme: light dark;
  --background: light-dark(#f4f6fb, #151b2e);
  --surface: light-dark(#ffffff, #1e2538);
  --input-background: light-dark(#edf0f7, #283049);
  --border: light-dark(#e3e7f0, #2e3752);
  --text: light-dark(#1e2538, #f2f5fc);
  --text-muted: light-dark(#5b6478, #a0a8c1);
  --primary-fill: light-dark(#00338d, #0a6fdb);
  --primary: light-dark(#00338d, #6db6ff);
  --primary-tint: light-dark(#e4ebfa, #1b3357);
  --danger: light-dark(#c02626, #ff8f8f);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
}

a {
  color: inherit;
  text-decoration: none;
}

h1 {
  font-size: 26px;
  line-height: 32px;
}

h2 {
  font-size: 16px;
  line-height: 22px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  max-width: 992px;
  margin: auto;
  padding: 32px 16px;
}

.muted {
  color: var(--text-muted);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px max(16px, 50% - 480px);
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 18px;
  font-weight: 700;
  img {
    width: 32px;
  }
  span {
    color: var(--text-muted);
    font-weight: 400;
  }
}

nav {
  display: flex;
  flex-wrap: wrap;
  a {
    padding: 11px 16px;
    border-radius: 22px;
    color: var(--text-muted);
    font-weight: 600;
  }
  a:hover,
  a[aria-current] {
    background: var(--primary-tint);
    color: var(--primary);
  }
}

.card {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.columns {
  display: grid;
  align-items: start;
  gap: 16px;
  margin-top: 16px;
  @media (min-width: 720px) {
    grid-template-columns: 2fr 3fr;
  }
}

.field {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 600;
  input,
  select,
  textarea {
    width: 100%;
    padding: 11px 12px;
    border: 0;
    border-radius: 12px;
    background: var(--input-background);
    color: inherit;
    font:
      16px/22px Inter,
      system-ui,
      sans-serif;
  }
}

.button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-fill);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  &.secondary {
    background: var(--primary-tint);
    color: var(--primary);
  }
  &:active,
  &:disabled {
    opacity: 0.7;
  }
}

.panel-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
  margin: 16px 0 8px;
}

.panel-card {
  gap: 4px;
  &:hover {
    border-color: var(--panel-color);
  }
}

/* Three message bubbles in the channel's colour. */
.panel-picture {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--panel-color) 14%, var(--surface));
  i {
    width: 60%;
    height: 22px;
    border-radius: 11px 11px 11px 3px;
    background: var(--surface);
  }
  i:nth-child(2) {
    justify-self: end;
    border-radius: 11px 11px 3px;
    background: var(--panel-color);
  }
  i:last-child {
    width: 36%;
  }
}

.table-card {
  overflow-x: auto;
  table {
    border-collapse: collapse;
    text-align: left;
  }
  th {
    color: var(--text-muted);
    font-size: 12px;
  }
  th,
  td {
    padding: 8px 16px 8px 0;
  }
  td {
    border-top: 1px solid var(--border);
  }
}

.mail-list {
  gap: 0;
  padding: 8px;
  a {
    display: grid;
    padding: 10px 12px;
    border-radius: 8px;
    overflow-wrap: anywhere;
  }
  a:hover,
  a[aria-current] {
    background: var(--primary-tint);
  }
}

.mail-preview {
  width: 100%;
  height: 640px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

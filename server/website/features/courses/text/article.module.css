.article {
  font-size: 17px;
  line-height: 27px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.article :is(p, ul, ol, blockquote) {
  margin: 0 0 16px;
}

.article :is(h2, h3) {
  margin: 28px 0 12px;
  font-size: 20px;
  line-height: 26px;
}

.article h3 {
  font-size: 17px;
}

.article :is(h2, h3):first-child {
  margin-top: 0;
}

.article :is(ul, ol) {
  padding-inline-start: 28px;
}

.article li,
.article blockquote p {
  margin-bottom: 8px;
}

.article :is(li, blockquote) p:last-child {
  margin-bottom: 0;
}

.article li::marker {
  color: var(--kontor-primary);
  font-weight: 700;
}

.article blockquote {
  padding: 16px;
  border-radius: 12px;
  background: var(--kontor-primary-tint);
  font-size: inherit;
}

.article a {
  color: var(--kontor-primary);
  text-decoration: underline;
}

.article [contenteditable] {
  min-height: 320px;
}

.surface {
  background: var(--kontor-surface);
}

.hidden {
  display: none;
}

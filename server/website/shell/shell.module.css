/* A collapsed navbar is only moved off screen, where its links would still take the focus. */
@media (width < 48em) {
  .navbar[data-open='false'] {
    visibility: hidden;
  }
}

.links {
  flex: 1;
  margin-block: var(--mantine-spacing-md);
  overflow-y: auto;
}

.link,
.menuButton {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  border-radius: 10px;
  outline-offset: -2px;
}

.link {
  flex-shrink: 0;
  min-height: 44px;
  padding-inline: var(--mantine-spacing-sm);
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;
}

.menuButton {
  min-width: 0;
  padding: var(--mantine-spacing-xs);
}

:is(.link, .menuButton):is(:hover, :active) {
  background: var(--kontor-input-background);
}

.link.link[aria-current='page'] {
  background: var(--kontor-primary-tint);
  color: var(--kontor-primary);
  font-weight: 600;
}

.content {
  max-width: 1280px;
  margin-inline: auto;
  padding: clamp(20px, 3vw, 32px) clamp(16px, 3.2vw, 40px);
}

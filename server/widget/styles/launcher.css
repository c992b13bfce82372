.launcher {
  position: fixed;
  right: 20px;
  bottom: max(20px, env(safe-area-inset-bottom));
  z-index: 2147483000;
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: var(--gradient);
  box-shadow: var(--shadow);
  color: var(--on-primary);
}

.launcher .icon {
  width: 28px;
  height: 28px;
}

.launcher[aria-expanded='false'] .icon {
  fill: currentColor;
}

.badge {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 24px;
  padding: 0 5px;
  border: 2px solid var(--surface);
  border-radius: 12px;
  background: var(--badge);
  font-size: 12px;
  font-weight: 700;
  line-height: 20px;
}

.panel {
  position: fixed;
  inset: auto 20px 92px auto;
  z-index: 2147483001;
  flex-direction: column;
  width: 390px;
  max-width: none;
  height: min(620px, 100dvh - 112px);
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 16px;
  background: var(--background);
  box-shadow: var(--shadow);
  color: inherit;
}

.panel[open] {
  display: flex;
  animation: slide-in 200ms ease-out;
}

.panel-header {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: max(20px, env(safe-area-inset-top)) 8px 20px 16px;
  background: var(--gradient);
  color: var(--on-primary);
}

.panel-header :focus-visible {
  outline-color: var(--on-primary);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
}

.panel-heading {
  flex: 1;
  min-width: 0;
  font-size: 14px;
  line-height: 20px;
}

.panel-heading h2 {
  overflow: hidden;
  font-size: 16px;
  font-weight: 600;
  line-height: 22px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.banner {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 34px;
  padding: 0 12px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 13px;
  font-weight: 500;
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}

@media (max-width: 520px), (max-height: 480px) {
  .panel {
    inset: 0;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
  }
}

.rating {
  display: grid;
  gap: 4px;
  margin-top: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}

.rating h3 {
  font-size: 16px;
  font-weight: 600;
  line-height: 22px;
}

.rating textarea {
  margin: 8px 0 4px;
  padding: 10px 14px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  resize: none;
}

.rating-hint {
  color: var(--text-muted);
  font-size: 14px;
}

.rating-stars {
  display: flex;
  justify-content: center;
}

.rating-star {
  position: relative;
  padding: 6px;
  border-radius: 12px;
  color: var(--field-border);
}

.rating-star:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

.rating-star input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  cursor: pointer;
  opacity: 0;
}

.rating-star .icon {
  width: 32px;
  height: 32px;
  stroke-width: 1.5;
}

.rating-star.filled .icon {
  fill: var(--star);
  stroke: var(--star);
}

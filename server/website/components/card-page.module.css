.backdrop {
  background: radial-gradient(120% 55% at 50% 0, var(--kontor-primary-tint), transparent);
}

.card {
  padding: clamp(20px, 5vw, 32px);
}

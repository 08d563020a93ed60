.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 48px;
  min-height: 56px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--fill);
  color: var(--ink);
  font-weight: 600;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: background-color 120ms;

  &:hover,
  &:active {
    background: var(--pressedFill);
  }
  &:disabled {
    cursor: progress;
  }
}

.compact {
  min-height: 48px;
  padding-inline: 14px;
  font-size: 1rem;
}

.primary {
  --ink: var(--ground);
  --fill: var(--accent);
  --pressedFill: var(--accentPressed);
}
.secondary {
  --ink: var(--accentPressed);
  --fill: var(--accentTint);
  --pressedFill: var(--accentTintPressed);
}
.neutral {
  --ink: var(--text);
  --fill: var(--strip);
  --pressedFill: var(--hairline);
}
.danger {
  --ink: var(--ground);
  --fill: var(--danger);
  --pressedFill: var(--dangerStrong);
}
.plain {
  --ink: var(--muted);
  --fill: transparent;
  --pressedFill: var(--strip);
}

.spinner {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

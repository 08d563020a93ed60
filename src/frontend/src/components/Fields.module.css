.field {
  display: flex;
  flex-direction: column;
  gap: 6px;

  label {
    font-weight: 600;
  }
}

.field label,
.note {
  color: var(--muted);
  font-size: 0.9375rem;
}

.note:empty {
  display: none;
}

.box {
  --edge: var(--fieldBorder);
  display: flex;
  align-items: center;
  border: 1px solid var(--edge);
  border-radius: 10px;

  &:has(input:focus) {
    --edge: var(--accent);
    outline: 1px solid var(--edge);
  }
  &:has(input[aria-invalid='true']) {
    --edge: var(--danger);
  }
  input {
    flex: 1;
    width: 0;
    min-height: 52px;
    padding: 8px 14px;
    border: 0;
    border-radius: inherit;
    outline: none;
  }
}

.error {
  color: var(--danger);
  font-size: 0.9375rem;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  font-size: 1rem;
  line-height: 1.5;
  cursor: pointer;

  input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--accent);
  }
}

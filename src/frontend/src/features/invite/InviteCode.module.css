.box {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  text-align: center;

  figcaption {
    color: var(--muted);
    font-size: 0.9375rem;
  }

  code {
    max-width: 20ch;
    margin: 0 auto 4px;
    font:
      1.25rem/1.5 ui-monospace,
      monospace;
    user-select: all;
  }
}

.loading {
  display: grid;
  place-items: center;
  min-height: 70dvh;
  color: var(--muted);
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 40px;
  padding: clamp(40px, 6vw, 80px) var(--gutter);

  h1 {
    margin-top: 16px;
    font-size: clamp(2.125rem, 4.6vw, 3.5rem);
    font-weight: 800;
    line-height: 1.18;
    letter-spacing: -0.035em;
  }
  h1 span {
    display: block;
    color: var(--accent);
  }
}

.eyebrow {
  color: var(--accent);
  font-weight: 600;
}

.lead {
  max-width: 29em;
  margin-top: 20px;
  color: var(--muted);
  font-size: clamp(1.0625rem, 1.6vw, 1.25rem);
}

.start,
.start > div {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;

  &:empty {
    display: none;
  }
}

.start {
  margin-top: 32px;
}

.terms {
  margin-top: 14px;
  color: var(--muted);
  font-size: 0.9375rem;
}

.closing {
  padding: clamp(56px, 8vw, 96px) var(--gutter) 0;
  text-align: center;

  h2 {
    font-size: clamp(1.75rem, 3.6vw, 2.75rem);
  }
  .start {
    justify-content: center;
  }
  > svg {
    display: block;
    margin-top: 40px;
  }
}

@media (max-width: 479px) {
  .start :is(a, div) {
    flex: 1 1 auto;
  }
}

@media (min-width: 56rem) {
  .hero {
    grid-template-columns: minmax(0, 10fr) minmax(0, 11fr);
  }
}

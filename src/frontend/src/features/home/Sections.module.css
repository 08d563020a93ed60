.section {
  display: flex;
  flex-direction: column;
  gap: clamp(28px, 4vw, 48px);
  padding: clamp(56px, 8vw, 104px) var(--gutter);

  h2 {
    font-size: clamp(1.625rem, 3.2vw, 2.375rem);
    white-space: pre-line;
  }
  &[data-ground='grey'] {
    background: var(--strip);
  }
  &[data-ground='green'] {
    --muted: var(--accentTintPressed);
    background: var(--accentPressed);
    color: var(--ground);
  }
}

.lead {
  max-width: 36em;
  margin-top: 16px;
  color: var(--muted);
  font-size: 1.125rem;
}

.points {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 32px;
  padding: 0;
  list-style: none;

  h3 {
    margin-bottom: 8px;
    font-size: 1.25rem;
  }
  p {
    color: var(--muted);
  }
}

.steps {
  composes: points;

  li {
    padding-top: 16px;
    border-top: 2px solid var(--text);
    counter-increment: step;
  }
  h3::before {
    content: counter(step);
    margin-right: 10px;
    color: var(--accent);
  }
}

.proofs {
  composes: points;

  svg {
    margin-bottom: 8px;
    color: var(--muted);
  }
}

.plans {
  composes: points;
  gap: 16px;

  li {
    padding: 28px;
    border: 1px solid var(--hairline);
    border-radius: 16px;
  }
  strong {
    display: block;
    margin-bottom: 12px;
    color: var(--accent);
    font-size: 2.25rem;
    line-height: 1.2;
    letter-spacing: -0.03em;
  }
}

.features {
  composes: section;
  gap: clamp(56px, 8vw, 96px);
}

.feature {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 28px 72px;
}

.eyebrow {
  margin-bottom: 10px;
  color: var(--accent);
  font-weight: 600;
}

.note {
  margin-top: 20px;
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
  color: var(--muted);
  font-size: 0.9375rem;
}

.questions {
  border-top: 1px solid var(--hairline);

  details {
    border-bottom: 1px solid var(--hairline);
  }
  summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    padding-block: 20px;
    font-size: 1.125rem;
    font-weight: 600;
    cursor: pointer;
  }
  summary::-webkit-details-marker {
    display: none;
  }
  summary:hover {
    color: var(--accent);
  }
  [open] svg {
    rotate: 45deg;
  }
  p {
    max-width: 46em;
    padding-bottom: 24px;
    color: var(--muted);
  }
}

@media (min-width: 36rem) {
  .steps,
  .proofs {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (min-width: 56rem) {
  .steps,
  .proofs {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
  .plans {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
  .feature {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .feature:nth-child(odd) > :first-child {
    order: 1;
  }
}

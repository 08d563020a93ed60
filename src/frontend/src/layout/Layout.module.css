.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  padding: 10px var(--gutter);
  border-bottom: 1px solid var(--hairline);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 9px;
  min-height: 48px;
  margin-right: auto;
  color: var(--text);
  font-size: 22px;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
}

@media (max-width: 374px) {
  .signUp {
    display: none;
  }
}

.footer {
  padding: 24px var(--gutter) 48px;
  border-top: 1px solid var(--hairline);
  color: var(--muted);
  font-size: 0.9375rem;

  nav,
  dl {
    display: flex;
    flex-wrap: wrap;
    column-gap: 24px;
    margin-bottom: 8px;
  }
  a {
    padding-block: 12px;
    color: var(--text);
    font-weight: 600;
  }
  a:not(:hover) {
    text-decoration: none;
  }
  dt,
  dd {
    display: inline;
  }
  dt {
    font-weight: 600;
  }
}

.document {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  column-gap: 64px;
  padding: clamp(32px, 6vw, 72px) var(--gutter) 96px;

  header {
    grid-column: 1 / -1;
    padding-bottom: 28px;
    border-bottom: 2px solid var(--text);
  }
  header p {
    color: var(--muted);
  }
  h1 {
    font-size: clamp(1.75rem, 4vw, 2.75rem);
  }
  nav {
    display: none;
  }
  section {
    padding-top: 40px;
    line-height: 1.7;
  }
  h2 {
    font-size: 1.3125rem;
  }
  p {
    margin-top: 12px;
  }
  dl:not(:empty) {
    margin-block: 16px;
    border-top: 1px solid var(--hairline);
  }
  dl div {
    padding-block: 12px;
    border-bottom: 1px solid var(--hairline);
    font-size: 1rem;
  }
  dt {
    font-weight: 600;
  }
}

@media (min-width: 56rem) {
  .document {
    grid-template-columns: 17rem minmax(0, 1fr);

    nav {
      position: sticky;
      top: 0;
      display: grid;
      align-self: start;
      padding-top: 34px;
    }
    nav a {
      padding-block: 6px;
      font-size: 0.9375rem;
    }
    nav a:not(:hover) {
      color: var(--muted);
      text-decoration: none;
    }
    dl div {
      display: grid;
      grid-template-columns: 11rem 1fr;
      gap: 24px;
    }
  }
}

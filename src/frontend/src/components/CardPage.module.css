.page {
  height: 100%;
  padding: 32px 20px 56px;
}

.card,
.card form {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

.card {
  max-width: 32rem;
  margin-inline: auto;

  h2 {
    font-size: 1.1875rem;
  }
}

.disc {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
}

.heading {
  h1 {
    font-size: 1.75rem;
  }
  p {
    margin-top: 8px;
    color: var(--muted);
  }
}

.smallPrint {
  color: var(--muted);
  font-size: 0.9375rem;
}

@media (min-width: 600px) {
  .page {
    padding-block: 64px 96px;
    background: var(--strip);
  }
  .card {
    padding: 40px;
    border: 1px solid var(--hairline);
    border-radius: 16px;
    background: var(--ground);
  }
}

.scene {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 1em;
  height: 23em;
  font-size: 1.16em;
}

.card {
  border-radius: 0.8em;
  background: var(--ground);
  box-shadow: var(--shadow);

  b {
    font-weight: 600;
  }
}

.code {
  composes: card;
  display: grid;
  justify-items: center;
  gap: 0.6em;
  padding: 1.6em 1.3em;
}

.signers {
  display: grid;
  gap: 0.6em;
  width: 13.5em;
}

.signer {
  composes: card;
  display: flex;
  align-items: center;
  gap: 0.5em;
  padding: 0.72em 0.9em;
  color: var(--accent);

  b {
    flex: 1;
    color: var(--text);
  }
}

.sheet {
  composes: card;
  display: grid;
  gap: 1em;
  width: 24em;
  padding: 1.3em 1.4em 1.5em;

  strong {
    display: flex;
    align-items: center;
    gap: 0.4em;
    font-size: 1.15em;
  }
}

.finding {
  display: flex;
  align-items: center;
  gap: 0.5em;
  padding: 0.6em 0.8em;
  border-radius: 0.6em;
  background: var(--warningTint);
  color: var(--warning);
  font-size: 0.9em;
  font-weight: 600;
}

.bar {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0.35em;
  font-size: 0.95em;

  span {
    color: var(--muted);
  }
  i {
    grid-column: span 2;
    height: 0.5em;
    border-radius: 1em;
    background: linear-gradient(var(--accent), var(--accent)) no-repeat var(--hairline);
  }
}

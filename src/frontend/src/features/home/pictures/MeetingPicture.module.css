.scene {
  height: 34.6em;

  > * {
    position: absolute;
    background: var(--ground);
    box-shadow: var(--shadow);
  }
  mark {
    background: var(--accentTint);
    color: var(--accentPressed);
    font-weight: 700;
  }
}

.speech {
  top: 2em;
  left: 6em;
  width: 24.5em;
  padding: 0.85em 1.2em;
  border-radius: 1.1em 1.1em 1.1em 0.2em;
  font-size: 1.06em;
  font-weight: 500;
}

.phone {
  top: 9em;
  left: 2em;
  display: flex;
  flex-direction: column;
  align-items: center;
  width: 11.5em;
  height: 23em;
  padding: 0.6em 0.7em 0.9em;
  border: 0.35em solid var(--text);
  border-radius: 2em;

  &::before {
    content: '';
    width: 3.2em;
    height: 0.85em;
    margin-bottom: 2.6em;
    border-radius: 1em;
    background: var(--text);
  }
}

.state {
  padding: 0.2em 0.8em;
  border-radius: 1em;
  background: var(--dangerTint);
  color: var(--dangerStrong);
  font-size: 0.8em;
  font-weight: 600;
}

.timer {
  font-size: 2.7em;
  font-weight: 600;
}

.left {
  color: var(--muted);
  font-size: 0.8em;
}

.meter {
  display: flex;
  align-items: center;
  gap: 0.26em;
  height: 3em;
  margin-block: auto;

  i {
    width: 0.3em;
    border-radius: 1em;
    background: var(--accent);
  }
}

.stop {
  display: flex;
  align-items: center;
  justify-content: center;
  align-self: stretch;
  gap: 0.4em;
  padding: 0.7em 0;
  border-radius: 0.8em;
  background: var(--danger);
  color: var(--ground);
  font-size: 0.9em;
  font-weight: 600;
}

.paper {
  top: 8.2em;
  right: 2em;
  width: 19.4em;
  padding: 1.3em 1.2em 1.5em;
  border-radius: 0.4em;
  rotate: 1.5deg;

  strong {
    display: block;
    margin-bottom: 0.7em;
    font-size: 1.1em;
    text-align: center;
  }
}

.cells {
  display: grid;
  grid-template-columns: 1fr 1fr;
  border: solid var(--fieldBorder);
  border-width: 1px 0 0 1px;
  font-size: 0.8em;

  > * {
    align-content: center;
    padding: 0.5em 0.6em;
    border: solid var(--fieldBorder);
    border-width: 0 1px 1px 0;
  }
  b {
    background: var(--strip);
    text-align: center;
  }
}

.wide {
  grid-column: span 2;
}

.signed {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

@media (prefers-reduced-motion: no-preference) {
  .meter i {
    animation: speak 450ms ease-in-out 8 alternate;
  }
}

@keyframes speak {
  to {
    scale: 1 0.35;
  }
}

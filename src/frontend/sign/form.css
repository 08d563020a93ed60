form > * + * {
  margin-top: 16px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.label {
  display: block;
  padding: 0 0 6px;
  font-weight: 600;
}
.hint {
  display: block;
  margin-bottom: 8px;
}

#name,
textarea {
  display: block;
  width: 100%;
  padding: 12px 16px;
  border: 1px solid var(--fieldBorder);
  background: none;
}
#name {
  min-height: 56px;
  font-size: 1.25rem;
}
textarea {
  margin-bottom: 16px;
  resize: vertical;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices label {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  cursor: pointer;
}
.choices input {
  position: absolute;
  top: calc(50% - 11px);
  left: 12px;
  width: 22px;
  height: 22px;
  accent-color: var(--accent);
}
.choices span {
  display: flex;
  flex: 1;
  align-items: center;
  min-height: 56px;
  padding: 6px 10px 6px 40px;
  border: 1px solid var(--fieldBorder);
  border-radius: 12px;
  font-weight: 600;
}
.choices label:active span {
  background: var(--strip);
}
.choices :checked + span {
  border-color: var(--accent);
  background: var(--accentTint);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--accent);
}

.pad-head {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin-top: -8px;
}
.pad-head button {
  width: auto;
  min-height: 48px;
  margin-right: -12px;
  padding: 0 12px;
}
/* Turned sideways, the whole pad must still fit the screen, with room beside it to scroll by. */
.pad {
  position: relative;
}
@media (orientation: landscape) and (min-width: 520px) {
  .pad {
    max-width: 125vh;
    margin: 0 auto;
  }
}
.pad canvas {
  display: block;
  width: 100%;
  border-radius: 12px;
  background: var(--strip);
  box-shadow: inset 0 0 0 1px var(--fieldBorder);
}
.pad span {
  position: absolute;
  inset: 16px;
  display: grid;
  place-items: center;
  color: var(--muted);
  text-align: center;
  pointer-events: none;
  user-select: none;
}

.problem {
  display: flex;
  gap: 8px;
  color: var(--dangerStrong);
  font-weight: 600;
}
.problem:not(:empty) {
  margin-top: 8px;
}
.problem .icon {
  margin-top: 0.1em;
}

details {
  border-bottom: 1px solid var(--hairline);
}
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 52px;
  font-weight: 600;
  cursor: pointer;
}
summary:active {
  color: var(--accent);
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
[open] > summary::after {
  transform: rotate(-135deg);
}
dt {
  font-size: 1rem;
  font-weight: 600;
}
dd {
  margin-bottom: 10px;
}

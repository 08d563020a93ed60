/* The script sets the colour variables from the product's palette. */

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}
[hidden] {
  display: none !important;
}

html {
  color-scheme: only light;
  -webkit-text-size-adjust: 100%;
  overscroll-behavior-y: contain;
  scroll-padding: 20px;
}
body {
  max-width: 520px;
  margin: 0 auto;
  padding: 0 20px 40px;
  background: var(--ground);
  color: var(--text);
  font:
    1.0625rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body:lang(ko),
.occasion {
  word-break: keep-all;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
h1:focus {
  outline: none;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
  border-radius: 12px;
}

.icon {
  display: flex;
  flex: none;
}
.icon svg {
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 0;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}
.wordmark img {
  width: 30px;
  height: 30px;
}
.language {
  position: relative;
  display: flex;
  align-items: center;
  font-size: 1rem;
}
.language .icon {
  position: absolute;
  left: 12px;
  pointer-events: none;
}
select {
  appearance: none;
  min-height: 48px;
  padding: 0 14px 0 calc(1.25em + 18px);
  border: 1px solid var(--fieldBorder);
  background: none;
  font-weight: 600;
}

.occasion {
  margin-bottom: 20px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--strip);
}
.occasion p,
.hint,
dd {
  color: var(--muted);
  font-size: 1rem;
}

button {
  width: 100%;
  min-height: 60px;
  padding: 10px 16px;
  border: 0;
  font-size: 1.125rem;
  font-weight: 700;
  cursor: pointer;
  touch-action: manipulation;
}
.primary {
  background: var(--accent);
  color: var(--ground);
}
.primary:active,
.primary:disabled {
  background: var(--accentPressed);
}
.secondary {
  background: var(--accentTint);
  color: var(--accent);
}
.plain {
  background: none;
  color: var(--accent);
  font-size: inherit;
}
.secondary:active,
.plain:active {
  background: var(--accentTintPressed);
}

.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding-top: 8vh;
  text-align: center;
}
.message .icon {
  margin-bottom: 8px;
  padding: 24px;
  border-radius: 50%;
  background: var(--strip);
  color: var(--muted);
  font-size: 36px;
}
.done .icon {
  background: var(--accent);
  color: var(--ground);
}
.warning .icon {
  background: var(--warningTint);
  color: var(--warning);
}
.message strong {
  color: var(--accent);
  font-size: 1.375rem;
}
.message p {
  margin-bottom: 16px;
  color: var(--muted);
}

/* Both answers must be in view, or a namesake presses the only one there is. */
@media (max-height: 740px) {
  .question {
    gap: 8px;
    padding-top: 0;
  }
  .question .icon {
    display: none;
  }
}

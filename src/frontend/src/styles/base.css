/* main.tsx sets the colour variables from the product's palette. */

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  --gutter: max(20px, 50% - 560px);
  --shadow: 0 4px 20px rgb(20 26 36 / 10%);
  color-scheme: only light;
  -webkit-text-size-adjust: 100%;
}

body {
  background: var(--ground);
  color: var(--text);
  font:
    1.0625rem/1.6 'Pretendard Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
}

h1,
h2,
h3 {
  line-height: 1.3;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

p {
  text-wrap: pretty;
}

a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}

button,
input {
  color: inherit;
  font: inherit;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 3px solid var(--focus, var(--accent));
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

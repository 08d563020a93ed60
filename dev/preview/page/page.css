@import '../fonts.css';

* {
  margin: 0;
}
body {
  background: var(--strip);
  color: var(--text);
  font:
    15px/1.45 Pretendard-Regular,
    sans-serif;
  word-break: keep-all;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 20px 36px;
  padding: 20px;
}
main > div:not(.phone) {
  display: grid;
  flex: 1 1 260px;
  max-width: 340px;
  gap: 12px;
}
h1,
h2,
strong,
button,
.button {
  font-family: Pretendard-SemiBold, sans-serif;
  font-weight: normal;
}
h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 6px;
  font-size: 21px;
}
h1 img {
  width: 30px;
}
h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 2px;
  font-size: 16px;
}
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 16px 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--ground);
}
.guide {
  counter-reset: step;
}
.guide h2::before {
  counter-increment: step;
  content: counter(step);
  width: 24px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--ground);
  font-size: 13px;
  line-height: 24px;
  text-align: center;
}
.guide [lang='ko'] {
  white-space: nowrap;
}
.note {
  color: var(--muted);
  font-size: 14px;
}
code {
  color: var(--text);
  font: inherit;
  user-select: all;
}

button,
.button,
select,
input:not([type='checkbox'], [type='file']) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 36px;
  padding: 6px 12px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--ground);
  color: var(--text);
  font-size: 14px;
}
select,
input {
  font-family: inherit;
}
button,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  background: var(--strip);
  border-color: transparent;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  background: var(--hairline);
}
button:disabled {
  opacity: 0.5;
}
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accentTint);
  color: var(--accent);
}
button small {
  margin-left: auto;
  color: var(--muted);
  font:
    14px Pretendard-Regular,
    sans-serif;
}
.buttons {
  display: flex;
  gap: 8px;
}
.buttons > * {
  flex: 1 0 auto;
}
.buttons > input {
  flex: 9 1 0;
}
.task {
  display: grid;
  gap: 4px;
}
.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  min-height: 28px;
}
.choice {
  display: flex;
  flex-wrap: wrap;
  border-radius: 8px;
  background: var(--strip);
}

[role='switch'] {
  appearance: none;
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--ground) 9px, transparent 9.5px) left / 24px no-repeat
    var(--fieldBorder);
  cursor: pointer;
  transition: background 0.15s;
}
[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

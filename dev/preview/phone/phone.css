@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* As on a phone: Korean wraps between words, fields grow with their text, and no bar takes room. */
* {
  word-break: keep-all;
  scrollbar-width: none;
}
textarea {
  field-sizing: content;
}
input,
textarea {
  outline: none;
}

/* A desktop has no notch, so whatever measures the safe area is given a phone's. */
[style*='safe-area-inset-top'] {
  padding: 47px 0 28px !important;
}
@media (width <= 320px) {
  [style*='safe-area-inset-top'] {
    padding: 22px 0 0 !important;
  }
}

input[type='date'] {
  padding: 14px;
  border: 1px solid;
  border-radius: 10px;
  font: 1.1rem Pretendard-Regular;
}

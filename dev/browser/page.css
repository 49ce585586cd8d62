@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: GeistMono-Regular;
  src: url('../../src/assets/fonts/GeistMono-Regular.ttf');
}
@font-face {
  font-family: GeistMono-Bold;
  src: url('../../src/assets/fonts/GeistMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: rgb(var(--page));
  -webkit-font-smoothing: antialiased;
  /* As on a device, where a drag selects only text that asks for it. */
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid rgb(var(--brand));
  outline-offset: -2px;
}

/* Fields mark their focus with their own border. */
:is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

/* A covered screen keeps its size, as on a device, so its lists keep their place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on a device, text and fields in a row give way only if they ask to. */
:where(#root [dir], input, textarea) {
  max-width: 100%;
  flex-shrink: 0;
}

/* As on a device, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}

/* A spinner is drawn 60 times a second for as long as it turns. */
@media (prefers-reduced-motion) {
  [role='progressbar'] * {
    animation: none !important;
  }
}

input[type='date'] {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid rgb(var(--line-bold));
  border-radius: 10px;
  background: rgb(var(--card));
  color: rgb(var(--ink));
  font: 17px Inter-Regular;
}

input[type='date']:focus {
  border-color: rgb(var(--brand));
}

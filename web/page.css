@import './generated/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* A pull at the top of a list must not reload the page. */
  overscroll-behavior-y: none;
}

/* As on a phone, fast taps neither zoom nor select text. */
#root {
  display: flex;
  touch-action: manipulation;
  user-select: none;
}

/* Sideways, a keyboard leaves so little height that the dock must go under it, not the field. */
#root {
  min-height: 240px;
}

/* As on a phone, a covered screen keeps its layout. Saving bids takes about a quarter less. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* Text fields draw their own focus ring, and a finger needs none. */
input,
[data-touch] :focus-visible {
  outline: none;
}

/* A switch takes taps over the whole height of its line. */
input[role='switch'] {
  top: -9px;
  height: 44px;
}

#other-tab-at-work {
  max-width: 260px;
  padding: 24px;
  border: 0;
  border-radius: 16px;
  outline: none;
  font: 16px/22px Inter-Regular, sans-serif;
}

#other-tab-at-work::backdrop {
  background: rgb(0 0 0 / 55%);
}

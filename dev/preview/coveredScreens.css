/*
 * On a phone, a screen below the top of the stack keeps its layout. In a browser, React Navigation
 * gives it `display: none`, where a FlashList measures its rows as 0 high and renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A browser lets the focus into a read-only input of a hidden panel, and a phone does not. */
[aria-hidden='true'][role='tabpanel'] {
  content-visibility: hidden;
}

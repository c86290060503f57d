html {
  height: 100%;
  overflow: hidden;
  background: light-dark(#d9d6cf, #050608);
}

body {
  height: 100%;
  margin: 0 auto;
  /* Makes the body, not the window, the frame of sheets and other fixed elements. */
  contain: strict;
}

#app {
  display: flex;
  height: 100%;
}

.typefaces {
  visibility: hidden;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

.typefaces span {
  font-family: Georgia, 'Noto Serif', serif;
}

#app * {
  scrollbar-width: none;
}

/*
 * On a phone a covered screen keeps its layout. The web navigators take it away, and a list whose
 * rows all measure nothing draws more of them without end.
 */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, an icon keeps its size beside text that wraps. */
svg {
  flex-shrink: 0;
}

:focus-visible {
  outline-color: light-dark(#4338ca, #a5b4fc);
}

/* An article shows that the focus has reached it, but wears no ring while the arrows scroll it. */
.stepping :has(> [role='document']:focus-visible)::after {
  content: '';
  position: absolute;
  inset: 2px;
  outline: auto;
  pointer-events: none;
}

/* On a phone, the space between two lines belongs to their text. */
span[data-long-press] {
  padding-block: calc((1lh - 1.1em) / 2);
  background-clip: content-box;
}

/* A selection's tools take the focus, which a mouse has no need to see. */
body:not(.stepping) [role='toolbar'] :focus-visible {
  outline: none;
}

/* A finger's long press selects a sentence, as on a phone, and not the browser's own word. */
@media (pointer: coarse) {
  [role='document'] {
    user-select: none;
  }
}

.pager {
  flex: 1;
  contain: strict;
  outline: none;
  user-select: none;
}

.pager > * {
  position: absolute;
  inset: 0;
}

/* The track and each page are layers, so that sliding paints nothing. */
.pager > *,
.pager > * > * {
  will-change: transform;
}

.pager > * > * {
  contain: strict;
}

@media (prefers-reduced-motion: no-preference) {
  .sliding {
    transition: transform 300ms cubic-bezier(0.2, 0.8, 0.3, 1);
  }
}

.pager,
.pager * {
  touch-action: none;
}

.sample-label {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 0 8px 1px;
  border-radius: 0 0 8px 8px;
  background: #fbbf24;
  color: #16181d;
  font:
    600 10px/13px system-ui,
    sans-serif;
  pointer-events: none;
}

/* A desktop window shows a phone. A tablet, which has no mouse, gets the tablet layout. */
@media (width > 600px) and (hover: hover) {
  body {
    width: 420px;
    box-shadow: 0 0 48px rgb(0 0 0 / 25%);
  }
}

.pager {
  display: flex;
  flex: 1 1 auto;
  min-height: 0;
  overflow: clip;
  user-select: none;
}

/* The browser keeps vertical scrolling; swipes and pinches reach the app, as on a phone. */
.pager,
.pager * {
  touch-action: pan-y;
}

.pager-track {
  display: flex;
  width: 100%;
}

@media (prefers-reduced-motion: no-preference) {
  .pager-track[data-dragging='false'] {
    transition: transform 240ms ease-out;
  }
}

.pager-page {
  display: grid;
  flex: 0 0 100%;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  min-width: 0;
}

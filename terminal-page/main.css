@import '@xterm/xterm/css/xterm.css';

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.surface {
  position: fixed;
  inset: 0;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
}

/* The page handles every gesture itself, since xterm.js has no touch support. */
.emulator {
  position: absolute;
  inset: 6px 0 2px 8px;
  pointer-events: none;
}

.emulator .xterm .xterm-viewport {
  overflow: hidden;
  background-color: transparent;
}

/* At the top, the keyboard never covers it. Below 16px, iOS zooms in on focus. */
.hidden-input {
  position: fixed;
  top: 0;
  left: 0;
  width: 1px;
  height: 1px;
  padding: 0;
  border: 0;
  font-size: 16px;
  white-space: pre;
  opacity: 0;
  caret-color: transparent;
  pointer-events: none;
}

/* A 44px touch target that hangs below the end of the selection it moves. */
.selection-handle {
  position: fixed;
  width: 44px;
  height: 44px;
  margin-left: -22px;
  background: radial-gradient(circle at 22px 8px, #3b82f6 8px, transparent 9px);
}

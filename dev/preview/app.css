/* The system bars of a small Android phone, and of an iPhone when it fits. */
:root {
  --statusBarHeight: 24px;
  --homeBarHeight: 0px;
}

@media (min-height: 800px) {
  :root {
    --statusBarHeight: 47px;
    --homeBarHeight: 34px;
  }
}

/*
 * react-native-safe-area-context reads the insets from the padding of an element
 * styled with `env(safe-area-inset-*)`, which a desktop browser resolves to 0.
 */
body > [style*='safe-area-inset'] {
  padding: var(--statusBarHeight) 0 var(--homeBarHeight) !important;
  transition: none !important;
}

body {
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--statusBarHeight);
  padding: 0 32px;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
  font: 15px Inter-SemiBold;
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.layer[inert] {
  visibility: hidden;
}

.layer.window {
  inset: var(--statusBarHeight) 0 var(--homeBarHeight);
}

.fill {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.top-bar {
  display: grid;
  flex: none;
  grid-template-columns: minmax(max-content, 1fr) auto minmax(max-content, 1fr);
  align-items: center;
  gap: 8px;
  height: 44px;
}

/* Keeps a long title clear of the edge when there is no action. */
.top-bar:not(:has(.action))::after {
  content: '';
  grid-column: 3;
  width: 16px;
}

.top-bar h1 {
  grid-column: 2;
  margin: 0;
  overflow: hidden;
  font: 17px/22px Inter-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-bar button {
  display: grid;
  place-items: center;
  justify-self: start;
  min-width: 48px;
  height: 44px;
}

.top-bar .action {
  grid-column: 3;
  justify-self: end;
  padding: 0 16px;
  color: var(--accent);
  font: 16px Inter-SemiBold;
}

.tab-bar {
  display: flex;
  flex: none;
  height: 50px;
  border-top: 1px solid var(--surfaceRaised);
}

.tab-bar button {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 2px;
  color: var(--textSecondary);
  font: 11px/14px Inter-Medium;
}

.tab-bar [aria-selected='true'] {
  color: var(--accent);
}

/* react-native-web puts its modals at z-index 9999. */
.notice {
  position: fixed;
  inset: var(--statusBarHeight) 0 auto;
  z-index: 10000;
  display: flex;
  flex-direction: column;
}

.system-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: 640px;
  margin: auto auto 0;
  padding: 16px 16px 32px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: var(--surfaceRaised);
  color: var(--textPrimary);
}

.system-dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.system-dialog h2,
.system-dialog button {
  margin: 0;
  font: 17px/44px Inter-SemiBold;
}

.system-dialog :is(a, button) {
  color: var(--accent);
}

.system-dialog dt {
  margin-top: 12px;
  color: var(--textSecondary);
}

.system-dialog dd {
  margin: 0;
  line-height: 26px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.date-input {
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: var(--textPrimary);
  font: 16px Inter-Medium;
}

.pdf-view {
  flex: 1 1 0;
  overflow-y: auto;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 8px;
}

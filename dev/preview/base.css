html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--textPrimary);
  color-scheme: dark;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

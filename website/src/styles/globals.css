*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    var(--type-body) / 1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: var(--type-headline);
  font-weight: 600;
  line-height: 1.25;
}

a {
  color: var(--brand-ink);
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--brand-ink);
  outline-offset: 2px;
}

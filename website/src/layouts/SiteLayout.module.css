.site {
  --gutter: max(var(--space-normal), (100vw - 1080px) / 2);
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-wide);
  padding-inline: var(--gutter);
  border-bottom: 1px solid var(--hairline);
  background: var(--bar);
}

.brand,
.pages a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-tight);
  min-height: calc(var(--touch-target) + var(--space-tight));
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
}

.pages {
  display: flex;
  flex: 1;
}

.pages a {
  padding-inline: var(--space-normal);
  color: var(--quiet-ink);
  font-size: var(--type-small);
}

.pages a[aria-current] {
  box-shadow: inset 0 -2px var(--brand);
  color: var(--brand-ink);
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-normal);
  padding: var(--space-wide) var(--gutter);
}

.warning {
  padding: var(--space-tight) var(--space-normal);
  border: 1px solid var(--caution);
  border-radius: var(--corner-control);
  background: var(--caution-tint);
}

@media (width < 640px) {
  .pages {
    flex-basis: 100%;
    order: 1;
  }

  .pages a {
    flex: 1;
    min-height: var(--touch-target);
    padding-inline: 0;
  }
}

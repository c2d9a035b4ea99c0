.row {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: calc(var(--space-tight) + var(--space-hair));
  padding: var(--space-tight) calc(var(--space-tight) + var(--space-hair));
  border: 1px solid var(--hairline);
  border-radius: var(--corner-control);
  background: var(--card);
}

.row strong {
  font-weight: 600;
}

.tile {
  display: flex;
  grid-row: span 2;
  align-self: center;
  padding: var(--space-tight);
  border-radius: var(--corner-control);
  background: var(--brand-tint);
  color: var(--brand-ink);
}

.head {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: var(--space-tight);
}

.when {
  flex: 1 6em;
}

.details {
  color: var(--quiet-ink);
  font-size: var(--type-small);
}

.simulated {
  display: inline-block;
  padding-inline: var(--space-tight);
  border: 1px solid;
  border-radius: var(--corner-pill);
  background: var(--caution-tint);
  color: var(--caution);
  font-size: var(--type-caption);
}

.km {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

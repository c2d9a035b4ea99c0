.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-tight);
  min-width: 0;
  padding: var(--space-normal);
  border: 1px solid var(--hairline);
  border-radius: var(--corner-card);
  background: var(--card);
}

.panel[data-wide] {
  grid-column: 1 / -1;
}

.panel h2 {
  color: var(--quiet-ink);
  font-size: var(--type-small);
  font-weight: 600;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.note {
  color: var(--quiet-ink);
  font-size: var(--type-small);
}

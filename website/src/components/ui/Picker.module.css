.picker {
  display: flex;
  align-items: center;
  gap: var(--space-tight);
  color: var(--quiet-ink);
}

.picker select {
  min-height: var(--touch-target);
  padding-inline: var(--space-tight);
  border: 1px solid var(--field-edge);
  border-radius: var(--corner-control);
  background: var(--bar);
  color: var(--ink);
  font: inherit;
}

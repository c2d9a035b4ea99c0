.action {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-tight);
  min-height: var(--touch-target);
  padding: var(--space-tight) var(--space-wide);
  border: 1px solid transparent;
  border-radius: var(--corner-control);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.action:active {
  opacity: 0.6;
}

.filled {
  background: var(--brand-fill);
  color: var(--on-fill);
}

.raised {
  border-color: var(--hairline);
  background: var(--raised);
  color: var(--ink);
}

.plain {
  padding-inline: var(--space-tight);
  background: none;
  color: var(--brand-ink);
  font-size: var(--type-small);
}

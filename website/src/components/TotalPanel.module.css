.figures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: var(--space-tight);
  color: var(--quiet-ink);
}

.figures strong {
  color: var(--ink);
  /* The total stays on one line, however narrow the phone and large the text. */
  font-size: min(var(--type-hero), 13vw);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  line-height: 1.15;
}

.bar {
  width: 100%;
  height: var(--space-tight);
  overflow: hidden;
  border: 0;
  border-radius: var(--corner-pill);
  background: var(--raised);
  appearance: none;
}

.bar::-webkit-progress-bar {
  background: none;
}

.bar::-webkit-progress-value {
  background: var(--brand);
}

.bar::-moz-progress-bar {
  background: var(--brand);
}

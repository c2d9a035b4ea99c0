.chart {
  font-size: var(--type-caption);
}

.alternative {
  font-size: var(--type-small);
}

.alternative summary {
  color: var(--brand-ink);
  line-height: var(--touch-target);
  cursor: pointer;
}

.alternative table {
  width: 100%;
  border-collapse: collapse;
  font-size: min(1em, 6vw);
  font-variant-numeric: tabular-nums;
}

.alternative :is(th, td) {
  padding-block: var(--space-hair);
  border-top: 1px solid var(--hairline);
  font-weight: 400;
  text-align: left;
}

.alternative thead th {
  font-weight: 600;
}

.alternative tr > :last-child {
  text-align: right;
  white-space: nowrap;
}

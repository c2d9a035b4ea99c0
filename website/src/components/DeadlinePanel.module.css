.title {
  font-size: var(--type-title);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.deadline + .deadline .title {
  font-size: var(--type-body);
}

.overdue {
  color: var(--caution);
  font-weight: 600;
}

.note,
.forecast {
  color: var(--quiet-ink);
  font-size: var(--type-small);
}

.forecast {
  padding-top: var(--space-tight);
  border-top: 1px solid var(--hairline);
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9em, 1fr));
  gap: var(--space-tight) var(--space-normal);
}

.forecast strong {
  display: block;
  color: var(--ink);
  font-weight: 600;
}

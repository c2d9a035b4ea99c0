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
.remark {
  color: var(--quiet-ink);
  font-size: var(--type-small);
}

.remark {
  padding-top: var(--space-tight);
  border-top: 1px solid var(--hairline);
}

.title {
  font-size: var(--type-title);
  font-weight: 600;
}

.status {
  color: var(--quiet-ink);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-tight);
}

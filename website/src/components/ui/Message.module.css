.message {
  display: grid;
  justify-items: center;
  gap: var(--space-normal);
  max-width: 30rem;
  margin: var(--space-vast) auto;
  text-align: center;
}

.message > svg {
  color: var(--brand-ink);
}

.message p {
  margin-top: var(--space-tight);
  color: var(--quiet-ink);
}

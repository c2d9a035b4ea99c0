.footer {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-tight) var(--space-normal);
  padding: var(--space-normal) var(--gutter);
  border-top: 1px solid var(--hairline);
  font-size: var(--type-small);
}

.links {
  flex-grow: 1;
  margin-left: calc(-1 * var(--space-tight));
}

.head {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--space-normal);
}

.head p {
  color: var(--brand-ink);
  font-size: var(--type-title);
  font-weight: 600;
}

.trips {
  display: grid;
  gap: var(--space-tight);
}

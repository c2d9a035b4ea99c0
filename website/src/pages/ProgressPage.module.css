.panels {
  display: grid;
  gap: var(--space-normal);
}

@media (width >= 768px) {
  .panels {
    grid-template-columns: 1fr 1fr;
  }
}

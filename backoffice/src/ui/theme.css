body {
  background: var(--ground);
  font-variant-numeric: tabular-nums;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
}

.mantine-Badge-root {
  flex-shrink: 0;
  min-width: max-content;
}

.mantine-Table-table {
  --table-border-color: var(--line);
}

.mantine-Table-thead th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.mantine-Table-tr[data-tone="negative"] {
  background: var(--mantine-color-negative-light);
}

.mantine-Table-tr[data-tone="accent"] {
  background: var(--mantine-color-accent-light);
}

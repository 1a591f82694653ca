.band {
  background: var(--header);
  color: var(--on-header);
  border: 0;
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 6px 10px;
  border-radius: 8px;
  color: var(--on-header-muted);
  text-decoration: none;
}

.link:hover,
.link[aria-current="page"] {
  background: color-mix(in srgb, var(--on-header) 14%, transparent);
  color: var(--on-header);
}

.link:focus-visible {
  outline: 2px solid var(--on-header);
}

.count {
  margin-inline-start: auto;
  padding: 0 7px;
  border-radius: 10px;
  background: var(--on-header-muted);
  color: var(--header);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.skip:not(:focus) {
  position: absolute;
  translate: -200%;
}

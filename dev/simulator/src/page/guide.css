.guide {
  grid-column: 2 / -1;
  contain: inline-size;

  ol {
    display: flex;
    gap: 16px;
    justify-content: space-between;
    padding: 8px 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }

  li {
    display: flex;
    gap: 10px;
    align-items: center;
  }
}

.guide-marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--neutral-background);
  color: var(--neutral-foreground);
  font-weight: 700;

  [aria-current='step'] & {
    background: var(--accent);
    color: var(--onAccent);
  }

  &.is-complete {
    background: var(--success-background);
    color: var(--success-foreground);
  }
}

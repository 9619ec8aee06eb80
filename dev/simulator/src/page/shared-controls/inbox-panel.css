.panel.inbox {
  flex: 1 0 96px;
  gap: 6px;
  min-height: 0;

  ul {
    overflow-y: auto;
    scrollbar-width: thin;
  }

  li {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 4px 12px;
    align-items: center;
    padding: 9px 12px;
    border-radius: 12px;

    &:first-child {
      background: var(--accent-background);
    }

    p {
      grid-column: 1 / -1;

      @media (height < 820px) {
        display: none;
      }
    }

    span {
      font-weight: 600;
      overflow: hidden;
      text-overflow: ellipsis;
    }
  }

  .copy-button {
    flex: none;
    font-size: 18px;
    font-weight: 700;
    letter-spacing: 2px;
  }
}

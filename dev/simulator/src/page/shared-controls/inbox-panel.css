.panel.inbox {
  flex: 1 0 96px;
  gap: 6px;
  min-height: 0;

  ul {
    overflow-y: auto;
    scrollbar-width: thin;
  }

  li {
    display: flex;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
    height: 38px;
    padding-inline: 12px;
    border-radius: 12px;

    &:first-child {
      background: var(--accent-background);
    }

    span {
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

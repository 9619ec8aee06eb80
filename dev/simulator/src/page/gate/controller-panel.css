.controller-view {
  position: relative;
  display: grid;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.controller-status {
  position: absolute;
  inset: 8px auto auto 8px;
  padding: 1px 10px;
  border-radius: 11px;
  background: var(--surface);
  font-size: 12px;
  font-weight: 600;
}

/* The board is hardware, so it looks the same in both colour schemes. */
.controller-board {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 14px 8px 8px;
  background: #1f2228;
  color: #cbd5e1;
  font-weight: 600;

  span output {
    margin-inline-start: 4px;
    color: #ffffff;
    font-size: 18px;
    font-weight: 700;
  }
}

.controller-display {
  width: 136px;
  height: 34px;
  border-radius: 6px;
  background: #08090b;
  color: #ff7a3d;
  font:
    700 22px/34px ui-monospace,
    monospace;
  letter-spacing: 5px;
  text-align: center;
  text-indent: 5px;
  user-select: all;

  &:empty::after {
    color: #3a2418;
    content: '------' / '';
  }
}

.relay-light {
  &::before {
    display: inline-block;
    width: 9px;
    height: 9px;
    margin-inline-end: 7px;
    border-radius: 50%;
    background: #4a4f59;
    content: '';
  }

  &.is-on::before {
    background: var(--success);
    box-shadow: 0 0 10px var(--success);
  }
}

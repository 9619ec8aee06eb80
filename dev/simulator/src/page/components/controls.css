.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 10px;
  padding: 12px 14px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow-raised);
}

.panel-title {
  display: flex;
  gap: 8px;
  align-items: center;

  > .lucide {
    color: var(--textSecondary);
  }

  h2 {
    flex: 1;
    font-size: 14px;
    line-height: 24px;
  }
}

.hint {
  color: var(--textSecondary);
  font-size: 12px;
  line-height: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;

  &.is-spread {
    justify-content: space-between;
  }
}

.button {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  height: var(--control-height);
  padding-inline: 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surfaceRaised);
  font-weight: 600;
  transition: transform 150ms var(--easing);

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  &:enabled:hover {
    border-color: var(--borderInput);
  }

  &:enabled:active {
    transform: scale(0.97);
  }

  &:disabled {
    opacity: 0.45;
  }

  &.is-primary {
    border: 0;
    background: var(--accent);
    color: var(--onAccent);
  }

  &.is-text {
    height: 24px;
    padding: 0;
    border: 0;
    background: none;
    color: var(--accentText);
  }

  &.is-chip {
    height: 26px;
    border-radius: 13px;
    font-size: 12px;
  }

  &[aria-pressed='true'] {
    border-color: transparent;
    background: var(--accent-background);
    color: var(--accent-foreground);
  }
}

.copy-button {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  border-radius: 4px;
  color: var(--textPrimary);
  font-weight: 600;
  user-select: text;

  &:hover {
    color: var(--accentText);
  }

  .lucide {
    width: 12px;
    height: 12px;
  }
}

.toggle {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  height: var(--control-height);
  border-radius: 10px;
  font-weight: 600;
}

.toggle-track {
  width: 28px;
  padding: 2px;
  border-radius: 9px;
  background: var(--borderInput);

  &::after {
    display: block;
    width: 13px;
    height: 13px;
    border-radius: 50%;
    background: var(--switchThumb);
    content: '';
    transition: transform 150ms var(--easing);
  }

  [aria-checked='true'] & {
    background: var(--accent);

    &::after {
      transform: translateX(11px);
    }
  }
}

.field {
  display: grid;
  flex: 1;
  gap: 4px;
}

.input {
  width: 100%;
  height: var(--control-height);
  padding-inline: 8px;
  border: 1px solid var(--borderInput);
  border-radius: 10px;
  background: var(--surface);
  text-overflow: ellipsis;

  &::placeholder {
    color: var(--textSecondary);
  }
}

.inline-form {
  display: grid;
  grid-template-columns: 1fr 72px;
  gap: 6px;

  .button {
    padding: 0;
  }
}

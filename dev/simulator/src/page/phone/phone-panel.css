.panel.phone-panel {
  flex: 1 0 auto;
  gap: clamp(7px, 4vh - 25px, 12px);
  padding-bottom: 10px;
}

.distance-slider {
  display: grid;
  gap: 2px;

  input {
    height: 24px;
    accent-color: var(--accent);
  }
}

.advanced-controls {
  margin-top: auto;

  summary {
    font-weight: 600;
    line-height: 24px;
    cursor: pointer;
  }

  summary ~ * {
    margin-top: 10px;
  }
}

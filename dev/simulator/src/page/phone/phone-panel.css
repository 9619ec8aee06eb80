.panel.phone-panel {
  flex: 1 0 auto;
}

.distance-slider {
  display: grid;
  gap: 2px;

  input {
    height: 24px;
    accent-color: var(--accent);
  }
}

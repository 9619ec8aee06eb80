.simulator {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(300px, 400px) max-content 300px;
  gap: 12px 16px;
  justify-content: center;
  height: 100dvh;
  min-height: 680px;
  max-height: 960px;
  padding: 14px 16px;
}

.masthead {
  display: flex;
  gap: 12px;
  align-items: center;

  h1 {
    font-size: 20px;
    line-height: 26px;
  }

  p {
    color: var(--textSecondary);
    font-size: 12px;
    line-height: 16px;
  }
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.phones {
  display: flex;
  gap: 12px;
  justify-content: center;
}

.stopped-notice {
  display: grid;
  gap: 16px;
  place-content: center;
  justify-items: center;
  height: 100dvh;
  font-size: 16px;

  h1 {
    font-size: 24px;
  }
}

.error-toast {
  position: fixed;
  inset: auto 0 24px;
  width: fit-content;
  margin: auto;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--danger);
  color: var(--onDanger);
  font-weight: 600;
}

@media (width < 1344px) {
  .simulator {
    grid-template:
      auto max(600px, 100dvh - 120px) auto / minmax(280px, 400px)
      max-content;
    justify-content: safe center;
    height: auto;
    max-height: none;
  }

  .column:not(.phone-panels) {
    grid-row: span 2;
  }

  .phone-panels {
    display: grid;
    grid-column: 2;
    grid-template-columns: 1fr 1fr;
    contain: inline-size;
  }
}

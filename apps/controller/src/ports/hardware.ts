export interface Relay {
  /**
   * Energizes the relay and releases it after `durationMs`, even if this
   * process dies meanwhile. A call during a pulse restarts the timer. It throws
   * when the relay cannot be driven. `requestId` is for diagnostics.
   */
  startPulse(durationMs: number, requestId: string): void;
  isEnergized(): boolean;
}

export interface Display {
  /** An empty `text` blanks the display. */
  showText(text: string): void;
}

/** The battery-backed clock. */
export interface RealTimeClock {
  /** Returns null when the clock reports that it has lost its time. */
  readTimeMs(): number | null;
  /** `readTimeMs` reflects the new time at once. */
  writeTimeMs(timeMs: number): void;
}

export interface ResetButton {
  /** Calls `listener` once per long press. Returns the unsubscribe function. */
  subscribeToLongPress(listener: () => void): () => void;
  /** Monotonic time at which the button was last down; null if it never was. */
  getLastPressedAtMs(): number | null;
}

/** A reed switch whose contact shows that the gate is closed. */
export interface PositionSensor {
  /** The contact, not debounced. Returns null while it is unreadable. */
  readIsClosed(): boolean | null;
  /** Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}

export const VOICE_MODULE_NAME = 'GatepostVoice';

/** The Headless JS task that Android starts for each request. */
export const VOICE_TASK_NAME = 'GatepostVoiceTask';

export const VOICE_REQUEST_TIMEOUT_MS = 20_000;

/** A gate that the user added to the assistant. */
export interface CatalogGate {
  gateId: string;
  /** The name in its phrase. */
  spokenName: string;
  /** The other forms that mean only this gate. */
  synonyms: string[];
  /** The forms that also mean another gate, for which the assistant asks. */
  sharedNames: string[];
  isAllowedWhileLocked: boolean;
  /** False after access has ended: the phrase then gets the reason. */
  hasAccess: boolean;
}

/** Exists only in native memory, so a killed process replays nothing. */
export interface VoiceRequest {
  requestId: string;
  gateId: string;
  /** Wall time. Native code times out `VOICE_REQUEST_TIMEOUT_MS` later. */
  createdAtMs: number;
  isPhoneLocked: boolean;
}

export interface VoiceResult {
  status: 'opened' | 'failed' | 'requiresForeground';
  /** Localised text that the assistant speaks. */
  message: string;
}

/** The native module, implemented in Swift and in Kotlin. */
export interface VoiceModule {
  /** `emptyMessage` answers every phrase while `gates` is empty. */
  setGateCatalog(gates: CatalogGate[], emptyMessage: string): Promise<void>;
  /** Fires for a new pending request and for a new foreground request. */
  addListener(
    eventName: 'onRequestAvailable',
    listener: () => void
  ): { remove(): void };
  /** Returns each request once. Subscribe first, so that none is missed. */
  drainPendingRequests(): Promise<VoiceRequest[]>;
  /** Has no effect on a completed or expired request. */
  completeRequest(requestId: string, result: VoiceResult): Promise<void>;
  /**
   * Returns, once, the request for which native code brought the app to the
   * foreground. If the user declined to continue in the app, there is none.
   */
  consumeForegroundRequest(): Promise<VoiceRequest | null>;
  /** Opens the Shortcuts app (iOS) or the assistant settings (Android). */
  openShortcutSettings(): Promise<void>;
  /** Android only. Resolves false if the launcher cannot pin shortcuts. */
  requestPinShortcut?(gateId: string): Promise<boolean>;
  /**
   * Android only. Assigns the Quick Settings tile to the gate, and resolves
   * whether the tile is known to be in the panel.
   */
  requestAddTile?(gateId: string): Promise<boolean>;
}

/** The part of React Native's `AppRegistry` that the voice handler uses. */
export interface HeadlessTaskRegistry {
  registerHeadlessTask(
    taskName: string,
    getTask: () => () => Promise<void>
  ): void;
}

interface HistoryEntry {
  state: unknown;
  url: string;
}

/**
 * Keeps this frame's history entries in memory. The frames of a tab share one
 * session history, so the native `history.go(-1)` navigates whichever phone
 * pushed an entry last.
 */
export function isolateHistory(): void {
  const entries: HistoryEntry[] = [];
  let currentIndex = 0;

  function saveCurrentEntry(): void {
    entries[currentIndex] = { state: history.state, url: location.href };
  }

  history.pushState = (state: unknown, title, url) => {
    saveCurrentEntry();
    entries.length = ++currentIndex;
    history.replaceState(state, title, url);
  };

  history.go = (delta = 0) => {
    const entry = entries[currentIndex + delta];
    if (!entry) return;
    saveCurrentEntry();
    currentIndex += delta;
    history.replaceState(entry.state, '', entry.url);
    setTimeout(() =>
      dispatchEvent(new PopStateEvent('popstate', { state: entry.state }))
    );
  };
}

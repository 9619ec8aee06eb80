import type { BrowserContext } from '@playwright/test';

/**
 * Appends to `problems` each uncaught error, `console.error` call, and request
 * to a host other than the test's own.
 */
export function watchContext(
  context: BrowserContext,
  problems: string[]
): void {
  function checkUrl(url: string): void {
    const { hostname } = new URL(url);
    // data: and blob: URLs have no host.
    if (hostname !== '' && hostname !== '127.0.0.1') {
      problems.push(`request to a foreign host: ${url}`);
    }
  }

  context.on('request', (request) => checkUrl(request.url()));
  context.on('page', (page) =>
    page.on('websocket', (socket) => checkUrl(socket.url()))
  );
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    problems.push(`uncaught error: ${stack || message}`);
  });
  context.on('console', (message) => {
    // The browser's own reports of failed requests have no arguments.
    if (message.type() === 'error' && message.args().length > 0) {
      problems.push(`console.error: ${message.text()}`);
    }
  });
}

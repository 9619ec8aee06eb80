import escapeHtml from 'escape-html';
import type { ServerContext } from '../core/server-context.ts';

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; padding: 20px; color: light-dark(#0f172a, #f1f5f9);
    background: light-dark(#f8f9fa, #0c0d10) }
  main { max-width: 26rem; margin: 8vh auto 0; padding: 24px; border-radius: 16px;
    border: 1px solid light-dark(#e2e6eb, #2d3037);
    background: light-dark(#ffffff, #1a1c21) }
  header { font-weight: 700; color: light-dark(#c73800, #ff5c0a) }
  h1 { margin: 8px 0 16px; font-size: 1.5rem; line-height: 1.33 }
  ol { margin: 0 0 24px; padding-inline-start: 1.25em }
  li + li { margin-top: 8px }
  a { display: block; margin-top: 12px; padding: 12px; border-radius: 12px;
    font-weight: 700; text-align: center; text-decoration: none;
    color: light-dark(#ffffff, #0c0d10); background: light-dark(#d43e00, #ed4b00) }
  p { margin: 24px 0 0; font-size: 0.875rem; color: light-dark(#475569, #94a3b8) }`;

function renderStoreLink(label: string, url: string | undefined): string {
  return url === undefined ? '' : `<a href="${escapeHtml(url)}">${label}</a>`;
}

/** The page has no script, so the token in the fragment stays in the browser. */
export function getLandingPage({ configuration }: ServerContext): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>A gate was shared with you · Gatepost</title>
  <link rel="icon" href="data:,">
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <main>
    <header>Gatepost</header>
    <h1>A gate was shared with you</h1>
    <ol>
      <li>Install the Gatepost app on your phone.</li>
      <li>Tap the link again after installing.</li>
    </ol>
    ${renderStoreLink('Download on the App Store', configuration.appStoreUrl)}
    ${renderStoreLink('Get it on Google Play', configuration.playStoreUrl)}
    <p>Already have the app? Copy the link, open Gatepost and paste it there.</p>
  </main>
</body>
</html>`;
}

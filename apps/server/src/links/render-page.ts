import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import { LOGO_SVG } from './logo.ts';

export interface PageContent {
  title: string;
  /** The caller escapes every value in it. */
  bodyHtml: string;
}

/** Embedded, so that a page makes no request to a font service. */
function renderFontFace(weight: number): string {
  const fontPath = createRequire(import.meta.url).resolve(
    `@fontsource/cairo/files/cairo-latin-${weight}-normal.woff2`
  );
  return `@font-face { font-family: Cairo; font-weight: ${weight};
    src: url(data:font/woff2;base64,${readFileSync(fontPath, 'base64')}) }`;
}

const STYLE_SHEET = `
  ${renderFontFace(400)}
  ${renderFontFace(700)}
  :root { color-scheme: light dark; font: 16px/1.5 Cairo, system-ui, sans-serif;
    --border: light-dark(#e2e6eb, #2d3037); --secondary: light-dark(#475569, #94a3b8) }
  * { box-sizing: border-box }
  [hidden] { display: none !important }
  body { margin: 0; padding: 16px; overflow-wrap: anywhere;
    color: light-dark(#0f172a, #f1f5f9); background: light-dark(#f8f9fa, #0c0d10) }
  main { max-width: 30rem; margin: 5vh auto; padding: 24px; border-radius: 16px;
    border: 1px solid var(--border); background: light-dark(#ffffff, #1a1c21) }
  header { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 700 }
  header svg { width: 44px; height: 44px }
  h1 { margin: 24px 0 12px; font-size: 1.5rem; line-height: 1.33 }
  h2 { margin: 24px 0 4px; padding-top: 20px; border-top: 1px solid var(--border); font-size: 1.125rem }
  p, ol, ul { margin: 0 0 12px; color: var(--secondary) }
  ol, ul { padding-inline-start: 1.25em }
  li + li { margin-top: 4px }
  strong, label { color: light-dark(#0f172a, #f1f5f9); font-weight: 700 }
  a { color: light-dark(#c73800, #ff5c0a) }
  label { display: block; margin: 16px 0 8px }
  input, button, .button { display: block; width: 100%; min-height: 48px; padding: 11px 16px;
    border: 1px solid transparent; border-radius: 12px; font: inherit }
  input { color: inherit; background: none; border-color: var(--secondary) }
  button, .button { margin-top: 12px; font-weight: 700; text-align: center; text-decoration: none;
    cursor: pointer; color: light-dark(#ffffff, #0c0d10); background: light-dark(#d43e00, #ed4b00) }
  button:active, .button:active { opacity: 0.8 }
  button.secondary { color: inherit; background: none; border-color: var(--secondary) }
  .error { margin-top: 8px; color: light-dark(#dc2626, #f87171) }`;

/** Returns a complete HTML document in the app's style. */
export function renderPage({ title, bodyHtml }: PageContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${escapeHtml(title)} · Gatepost</title>
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <main>
    <header>${LOGO_SVG}Gatepost</header>
    ${bodyHtml}
  </main>
</body>
</html>`;
}

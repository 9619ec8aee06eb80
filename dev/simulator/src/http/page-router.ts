import path from 'node:path';

import { LOGO, THEMES, type Theme } from '@gatepost/ui/tokens';
import { build, type OutputFile } from 'esbuild';
import { Router } from 'express';

function formatThemeVariables({ colors, tones, shadows }: Theme): string {
  return [
    ...Object.entries(colors).map(([name, color]) => `--${name}:${color}`),
    ...Object.entries(shadows).map(
      ([name, shadow]) => `--shadow-${name}:${shadow}`
    ),
    ...Object.entries(tones).flatMap(([name, tone]) => [
      `--${name}-foreground:${tone.foreground}`,
      `--${name}-background:${tone.background}`,
    ]),
  ].join(';');
}

const PAGE_HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Gatepost simulator</title>
<link rel="icon" href="/logo.svg">
<style>
:root { ${formatThemeVariables(THEMES.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatThemeVariables(THEMES.dark)} } }
</style>
<link rel="stylesheet" href="/main.css">
<script type="module" src="/main.js"></script>
</html>`;

const { logoBackground, logoForeground } = THEMES.light.colors;

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.viewBoxSize} ${LOGO.viewBoxSize}">
<rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="${logoBackground}"/>
<path d="${LOGO.postPath}" fill="${logoForeground}"/>
<path d="${LOGO.gatePath}" fill="none" stroke="${logoForeground}" stroke-width="${LOGO.gateStrokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

async function bundlePage(): Promise<OutputFile[]> {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, '../page/main.tsx')],
    bundle: true,
    minify: true,
    format: 'esm',
    jsx: 'automatic',
    loader: { '.ttf': 'file' },
    outdir: 'dist',
    write: false,
  });
  return outputFiles;
}

/** Serves the simulator page, which is bundled in memory on first use. */
export function createPageRouter(): Router {
  const router = Router();
  let outputFiles: Promise<OutputFile[]> | undefined;

  router.get('/', (_request, response) => response.send(PAGE_HTML));
  router.get('/logo.svg', (_request, response) =>
    response.type('svg').send(LOGO_SVG)
  );
  router.get('/:fileName', async ({ params: { fileName } }, response, next) => {
    outputFiles ??= bundlePage();
    const file = (await outputFiles).find(
      (outputFile) => path.basename(outputFile.path) === fileName
    );
    if (file) response.type(path.extname(fileName)).send(file.contents);
    else next();
  });
  return router;
}

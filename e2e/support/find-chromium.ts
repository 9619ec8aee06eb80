import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH is not an executable: ${CHROMIUM_PATH}`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
  );
}

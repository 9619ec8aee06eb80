import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');

/** Returns the first code block of docs/controller.md that contains `text`. */
export function readManualBlock(text: string): string {
  const block = readFileSync(
    join(PROJECT_DIRECTORY, 'docs/controller.md'),
    'utf8'
  )
    .matchAll(/```\w+\n(.*?)```/gs)
    .find(([, code]) => code?.includes(text))?.[1];
  if (!block)
    throw new Error(`docs/controller.md has no code block with "${text}"`);
  return block.replace(/^ +/gm, '');
}

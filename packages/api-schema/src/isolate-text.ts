const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ISOLATE_CONTROL = /[\u2066-\u2069]/g;

/** The right-to-left blocks of Unicode, and the directional controls. */
const DIRECTIONAL_CHARACTER =
  /[\u0590-\u08ff\u200e\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * Keeps `text` from reordering the left-to-right sentence around it (Unicode
 * Standard Annex 9). Text that cannot do so is returned unchanged.
 */
export function isolateText(text: string): string {
  if (!DIRECTIONAL_CHARACTER.test(text)) return text;
  // An unmatched control in `text` would close or outlast the enclosing isolate.
  let depth = 0;
  const balancedText = text.replace(ISOLATE_CONTROL, (control) => {
    const isClosing = control === POP_DIRECTIONAL_ISOLATE;
    if (isClosing && depth === 0) return '';
    depth += isClosing ? -1 : 1;
    return control;
  });
  // HTML's dir="auto" takes a sentence's direction from inside a leading isolate.
  return (
    LEFT_TO_RIGHT_MARK +
    FIRST_STRONG_ISOLATE +
    balancedText +
    POP_DIRECTIONAL_ISOLATE.repeat(depth + 1)
  );
}

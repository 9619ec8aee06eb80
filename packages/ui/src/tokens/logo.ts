/**
 * SVG geometry of the logo: a post that emits radio waves, and its field gate.
 * The `Logo` component and the generated app icons both draw it.
 */
export const LOGO = {
  viewBoxSize: 64,
  cornerRadius: 15,
  /** Filled. */
  postPath: 'M13 25.5l4.5-4.5l4.5 4.5V51a1 1 0 0 1-1 1h-7a1 1 0 0 1-1-1z',
  /** Stroked, with round caps and joins. */
  gatePath:
    'M20 31.5h29.5v16H20M20 39.5h29.5M21 47.5l28.5-16' +
    'M22 17.5a7.5 7.5 0 0 1 6.2 6.2M22.8 11.7a13.3 13.3 0 0 1 11.2 11.2',
  gateStrokeWidth: 2.75,
} as const;

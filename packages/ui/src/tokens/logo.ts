/**
 * SVG geometry of the logo: a post with a ball finial and a braced field gate.
 * The `Logo` component and the generated app icons both draw it.
 */
export const LOGO = {
  viewBoxSize: 64,
  cornerRadius: 15,
  /** Filled. */
  postPath:
    'M17.5 11.5a4.25 4.25 0 1 0 0 8.5a4.25 4.25 0 1 0 0-8.5z' +
    'M15.5 22h4a2 2 0 0 1 2 2v26a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2V24a2 2 0 0 1 2-2z',
  /** Stroked, with round caps and joins. */
  gatePath: 'M26 27h23.5v19H26zM26 36.5h23.5M26 46l23.5-19',
  gateStrokeWidth: 3,
} as const;

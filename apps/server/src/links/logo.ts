/** The server cannot depend on `@gatepost/ui`; a test compares this with its `LOGO`. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" aria-hidden="true">
  <rect width="64" height="64" rx="15" fill="#ed4b00"/>
  <path d="M13 25.5l4.5-4.5l4.5 4.5V51a1 1 0 0 1-1 1h-7a1 1 0 0 1-1-1z" fill="#ffffff"/>
  <path d="M20 31.5h29.5v16H20M20 39.5h29.5M21 47.5l28.5-16M22 17.5a7.5 7.5 0 0 1 6.2 6.2M22.8 11.7a13.3 13.3 0 0 1 11.2 11.2"
    fill="none" stroke="#ffffff" stroke-width="2.75" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

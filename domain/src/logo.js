/** Returns the Otterlane mark, an otter above a wave, as a 96 by 96 SVG document. */
export function renderLogoSvg({backgroundColor, foregroundColor, cornerRadius = 24}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="${cornerRadius}" fill="${backgroundColor}"/>
  <g fill="${foregroundColor}">
    <circle cx="25.5" cy="34" r="5.5"/><circle cx="70.5" cy="34" r="5.5"/>
    <path d="M48 21c16 0 26 10 26 25 0 8-2 14-4 20H26c-2-6-4-12-4-20 0-15 10-25 26-25z"/>
  </g>
  <g fill="${backgroundColor}">
    <circle cx="37" cy="39" r="2.9"/><circle cx="59" cy="39" r="2.9"/>
    <path d="M42.5 43.5c2.5-2.5 8.5-2.5 11 0 0 3-3 5.5-5.5 5.5s-5.5-2.5-5.5-5.5z"/>
  </g>
  <g fill="none" stroke-linecap="round">
    <path stroke="${backgroundColor}" stroke-width="1.8" d="M48 48v2c0 4-6 5-8.5 1.5M48 50c0 4 6 5 8.5 1.5M34 47l-7-1M34 51l-6.5 2M62 47l7-1M62 51l6.5 2"/>
    <path stroke="${backgroundColor}" stroke-width="9" d="M16 67q8-6 16 0t16 0t16 0t16 0"/>
    <path stroke="${foregroundColor}" stroke-width="4.5" d="M16 70q8-6 16 0t16 0t16 0t16 0"/>
    <path stroke="${foregroundColor}" stroke-width="4.5" stroke-opacity="0.5" d="M32 80q8 6 16 0t16 0"/>
  </g>
</svg>`;
}

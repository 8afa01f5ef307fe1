import escapeHtml from 'escape-html';
import sharp from 'sharp';

/**
 * A JPEG of a receipt lying on a table. A line is centred text, or a pair of
 * label and amount. `shadow` is the share of light lost on the darker side.
 */
export async function renderReceipt(lines, look = {}) {
  const { font = 'monospace', size = 30, ink = '#222', width = 760 } = look;
  const { tilt = 0, shadow = 0, blur = 0, table = '#8a7a66' } = look;
  const height = (lines.length + 3) * size * 1.5;
  const margin = 60 + Math.abs(Math.sin((tilt * Math.PI) / 180)) * height * 0.6;
  const text = (content, x, anchor, row) =>
    `<text x="${x}" y="${(row + 2) * size * 1.5}" text-anchor="${anchor}"
      ${row === 0 ? `font-weight="bold" font-size="${size * 1.2}"` : ''}>${escapeHtml(content)}</text>`;
  const print = lines.map((line, row) =>
    Array.isArray(line)
      ? text(line[0], 40, 'start', row) + text(line[1], width - 40, 'end', row)
      : text(line, width / 2, 'middle', row),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
      width="${Math.round(width + 2 * margin)}" height="${Math.round(height + 2 * margin)}">
    <linearGradient id="shade" x2="1" y2="0.6">
      <stop offset="0.4" stop-opacity="0"/><stop offset="0.6" stop-opacity="${shadow}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${table}"/>
    <g transform="translate(${margin} ${margin}) rotate(${tilt} ${width / 2} ${height / 2})"
        font-family="${font}" font-size="${size}" fill="${ink}">
      <rect width="${width}" height="${height}" fill="#f6f3ec"/>${print.join('')}
    </g>
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .blur(blur || false)
    .jpeg({ quality: 75 })
    .toBuffer();
}

export const TILL_RECEIPT = [
  'Blue Lagoon Aquatics',
  '41 Harbor Road, Tampa, FL 33602',
  '03/04/2026 14:02',
  '',
  ['Protein skimmer', '189.99'],
  ['Frozen mysis', '7.50'],
  '',
  ['SUBTOTAL', '197.49'],
  ['TAX', '13.82'],
  ['TOTAL', '$211.31'],
  ['CASH', '220.00'],
  ['CHANGE', '8.69'],
];

import sharp from 'sharp';

const SHOWROOM_AREAS = [
  { label: 'Dining', x: 44, y: 114, fill: '#efe2cf' },
  { label: 'Living', x: 304, y: 114, fill: '#dfe8dc' },
  { label: 'Home office', x: 44, y: 374, fill: '#dde5f0' },
  { label: 'Samples and till', x: 304, y: 374, fill: '#f1dfdb' },
];

const SHOWROOM_FURNITURE = `
  <g fill="#7a4f2b"><rect x="100" y="170" width="140" height="76" rx="8"/><rect x="340" y="130" width="180" height="34" rx="4"/>
    <circle cx="430" cy="245" r="36"/><rect x="64" y="400" width="130" height="58" rx="6"/>
    <rect x="250" y="394" width="32" height="160" rx="4"/><path d="M400 400h140v130h-40v-90H400z"/></g>
  <g fill="#c29a66"><path d="M114 140h32v24h-32zm80 0h32v24h-32zm-80 112h32v24h-32zm80 0h32v24h-32z"/>
    <rect x="326" y="218" width="52" height="54" rx="14"/><rect x="482" y="218" width="52" height="54" rx="14"/>
    <circle cx="129" cy="488" r="20"/><circle cx="462" cy="478" r="18"/></g>`;

const FINISHES = [
  { label: 'Natural oak', fill: '#d2a86c' },
  { label: 'Smoked oak', fill: '#7d5c3c' },
  { label: 'Oiled walnut', fill: '#5d3a22' },
  { label: 'White ash', fill: '#e8d9bd' },
  { label: 'Cherry', fill: '#a85b38' },
  { label: 'Ebonised ash', fill: '#2f2a27' },
];

function createPoster(title: string, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1080" viewBox="0 0 600 720"
    font-family="sans-serif" font-size="19" fill="#1e2538"><path fill="#fbf9f5" d="M0 0h600v720H0z"/>
    <text x="40" y="70" font-size="32" font-weight="bold">${title}</text>${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function createShowroomLayout(): Promise<Buffer> {
  const areas = SHOWROOM_AREAS.map(
    ({ label, x, y, fill }) => `<rect x="${x}" y="${y}" width="252" height="252" fill="${fill}"/>
      <text x="${x + 126}" y="${y + 224}" text-anchor="middle">${label}</text>`,
  );
  const walls = '<path d="M250 630H40V110h520v520H350" fill="none" stroke="#1e2538" stroke-width="6"/>';
  const entrance = '<text x="300" y="668" text-anchor="middle">Entrance</text>';
  return createPoster('Showroom layout', areas.join('') + SHOWROOM_FURNITURE + walls + entrance);
}

export function createFinishChart(): Promise<Buffer> {
  const swatches = FINISHES.map(
    (
      { label, fill },
      index,
    ) => `<g transform="translate(${40 + (index % 2) * 270} ${105 + Math.floor(index / 2) * 198})">
      <rect width="250" height="145" rx="10" fill="${fill}"/>
      <path fill="none" stroke="#000" stroke-opacity=".16" stroke-width="1.5"
        d="M0 24q70-12 130 2t120-4M0 50q60 14 125-2t125 6M0 76q80-16 140 0t110-6M0 100q50 12 120 0t130 4M0 124q90-10 150 2t100-4"/>
      <text y="172">${label}</text></g>`,
  );
  return createPoster('Wood finishes', swatches.join(''));
}

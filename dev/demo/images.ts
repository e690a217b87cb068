import sharp from 'sharp';

export function renderSvg(width: number, height: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** The back of a shirt, since demo players have no face. */
export function createShirtImage(hue: number, shirtNumber: number): Promise<Buffer> {
  return renderSvg(
    600,
    600,
    `<rect width="600" height="600" fill="hsl(${hue}, 25%, 82%)"/>
     <path d="M235 110q65 40 130 0l105 45 55 115-75 35-25-45v250H175V260l-25 45-75-35 55-115z"
       fill="hsl(${hue}, 50%, 32%)"/>
     <text x="300" y="385" text-anchor="middle" font-family="sans-serif" font-weight="bold"
       font-size="150" fill="white">${shirtNumber}</text>`,
  );
}

export function createCrestImage(hue: number): Promise<Buffer> {
  return renderSvg(
    400,
    400,
    `<path d="M60 40h280v170q0 110-140 160Q60 320 60 210z" fill="hsl(${hue}, 55%, 38%)"/>
     <path d="M60 190l140-70 140 70v40l-140-70-140 70z" fill="white"/>
     <circle cx="200" cy="260" r="38" fill="white"/>`,
  );
}

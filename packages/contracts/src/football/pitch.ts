import type { Language, Position } from '../schemas/enums';
import { FOOTBALL_TERMS } from './terms';

export const PITCH_SIZE = { width: 320, height: 200 };

interface PitchZone {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The team attacks from left to right. Full-backs and wingers have a zone on each flank. */
const POSITION_ZONES: Record<Position, PitchZone[]> = {
  GK: [{ x: 0, y: 44, width: 50, height: 112 }],
  CB: [{ x: 50, y: 44, width: 44, height: 112 }],
  DM: [{ x: 94, y: 44, width: 44, height: 112 }],
  CM: [{ x: 138, y: 44, width: 44, height: 112 }],
  AM: [{ x: 182, y: 44, width: 64, height: 112 }],
  ST: [{ x: 246, y: 44, width: 74, height: 112 }],
  FB: [
    { x: 0, y: 0, width: 160, height: 44 },
    { x: 0, y: 156, width: 160, height: 44 },
  ],
  W: [
    { x: 160, y: 0, width: 160, height: 44 },
    { x: 160, y: 156, width: 160, height: 44 },
  ],
};

const MARKINGS = {
  outline: 'M.5 .5H319.5V199.5H.5Z',
  halfwayLine: 'M160 0V200',
  centreCircle: 'M132 100a28 28 0 1 0 56 0a28 28 0 1 0-56 0',
  penaltyAreas: 'M0 44H50V156H0M320 44H270V156H320',
  goalAreas: 'M0 74H17V126H0M320 74H303V126H320',
  penaltyArcs: 'M50 78a28 28 0 0 1 0 44M270 78a28 28 0 0 0 0 44',
};

const MAIN_POSITION_OPACITY = 0.48;
const LABEL_SIZE = { width: 36, height: 22 };

interface PitchColors {
  background: string;
  line: string;
  position: string;
}

function createZoneSvg(zone: PitchZone, opacity: number, colors: PitchColors): string {
  return `<rect x="${zone.x}" y="${zone.y}" width="${zone.width}" height="${zone.height}"
    fill="${colors.position}" fill-opacity="${opacity}"/>`;
}

/** The label has its own background, so that no pitch line crosses the text. */
function createLabelSvg(zone: PitchZone, label: string, colors: PitchColors): string {
  const { width, height } = LABEL_SIZE;
  return `<g transform="translate(${zone.x + zone.width / 2} ${zone.y + zone.height / 2})">
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"
      fill="${colors.background}" stroke="${colors.position}"/>
    <text y="4" text-anchor="middle" font-size="12" font-weight="700"
      fill="${colors.position}">${label}</text>
  </g>`;
}

/** An SVG document with a viewBox and no size. Earlier `positions` are shaded more strongly. */
export function createPitchSvg(
  positions: Position[],
  language: Language,
  colors: PitchColors,
): string {
  const areas = positions.flatMap((position, index) =>
    POSITION_ZONES[position].map((zone) => ({
      zone,
      opacity: MAIN_POSITION_OPACITY / 2 ** index,
      label: FOOTBALL_TERMS[language].positionAbbreviations[position],
    })),
  );
  const { width, height } = PITCH_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <rect width="${width}" height="${height}" fill="${colors.background}"/>
    ${areas.map(({ zone, opacity }) => createZoneSvg(zone, opacity, colors)).join('')}
    <path d="${Object.values(MARKINGS).join('')}" fill="none" stroke="${colors.line}"/>
    ${areas.map(({ zone, label }) => createLabelSvg(zone, label, colors)).join('')}
  </svg>`;
}

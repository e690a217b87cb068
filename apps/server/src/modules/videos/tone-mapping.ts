/**
 * Converts HDR to SDR through a colour lookup table, which every ffmpeg build can apply. The
 * transfer functions are those of ITU-R BT.2100. Linear light is relative to SDR white, 100 cd/m².
 */

type Rgb = [number, number, number];

// A Hald lookup table of level L is a square image of side L³, with L² steps for each channel.
const HALD_LEVEL = 7;
const STEP_COUNT = HALD_LEVEL ** 2;
const IMAGE_SIDE = HALD_LEVEL ** 3;

const PEAK_LIGHT = 10;
const DESATURATION_THRESHOLD = 2;
const DISPLAY_GAMMA = 2.4;

function convertHlgToLinear(signal: number): number {
  const sceneLight =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return PEAK_LIGHT * sceneLight ** 1.2;
}

function convertPqToLinear(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
  return 100 * ratio ** (1 / 0.1593017578125);
}

/** By ffprobe's `color_transfer`. Dolby Vision from a phone has an HLG base layer. */
const TRANSFER_FUNCTIONS = { 'arib-std-b67': convertHlgToLinear, smpte2084: convertPqToLinear };
type HdrTransfer = keyof typeof TRANSFER_FUNCTIONS;

export function isHdrTransfer(colorTransfer: string): colorTransfer is HdrTransfer {
  return colorTransfer in TRANSFER_FUNCTIONS;
}

/** The matrix of ITU-R BT.2407. */
function convertBt2020ToBt709([red, green, blue]: Rgb): Rgb {
  return [
    1.6605 * red - 0.5876 * green - 0.0728 * blue,
    -0.1246 * red + 1.1329 * green - 0.0083 * blue,
    -0.0182 * red - 0.1006 * green + 1.1187 * blue,
  ];
}

function applyHableCurve(light: number): number {
  return (light * (0.15 * light + 0.05) + 0.004) / (light * (0.15 * light + 0.5) + 0.06) - 1 / 15;
}

/** Returns the gamma-encoded channels, from 0 to 1. Very bright colours fade to white. */
function toneMapColor(color: Rgb): number[] {
  const luminance = 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
  const saturation = DESATURATION_THRESHOLD / Math.max(luminance, DESATURATION_THRESHOLD);
  const channels = color.map((light) => luminance + (light - luminance) * saturation);
  const maxLight = Math.max(...channels, 1e-6);
  const gain = applyHableCurve(maxLight) / applyHableCurve(PEAK_LIGHT) / maxLight;
  return channels.map((light) => Math.min(Math.max(light * gain, 0), 1) ** (1 / DISPLAY_GAMMA));
}

/** The pixels that `LOOKUP_TABLE_INPUT_ARGUMENTS` reads from standard input. */
export function createLookupTable(transfer: HdrTransfer): Buffer {
  const lightSteps = Array.from({ length: STEP_COUNT }, (_, index) =>
    TRANSFER_FUNCTIONS[transfer](index / (STEP_COUNT - 1)),
  );
  const pixels = Buffer.alloc(IMAGE_SIDE ** 2 * 6);
  let offset = 0;
  for (const blue of lightSteps) {
    for (const green of lightSteps) {
      for (const red of lightSteps) {
        for (const channel of toneMapColor(convertBt2020ToBt709([red, green, blue]))) {
          offset = pixels.writeUInt16LE(Math.round(channel * 0xffff), offset);
        }
      }
    }
  }
  return pixels;
}

export const LOOKUP_TABLE_INPUT_ARGUMENTS = [
  ['-f', 'rawvideo', '-pixel_format', 'rgb48le'],
  ['-video_size', `${IMAGE_SIDE}x${IMAGE_SIDE}`, '-i', 'pipe:0'],
].flat();

/** The lookup table must be input 1. With planar RGB, `haldclut` would swap the channels. */
export function createToneMappingFilters(scaledSize: string): string[] {
  return [
    `scale=${scaledSize}:in_color_matrix=bt2020`,
    'format=rgb48le[hdr];[hdr][1:v]haldclut',
    'scale=out_color_matrix=bt709:out_range=limited',
    'format=yuv420p',
    'setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709',
    // The encoder would copy the mastering display's metadata into the SDR stream.
    'sidedata=mode=delete',
  ];
}

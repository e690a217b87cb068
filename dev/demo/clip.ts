import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram, type FfmpegConfig } from '@lucarne/server/infrastructure/ffmpeg';
import { runInTemporaryDirectory } from '@lucarne/server/testing/video-files';

import { renderSvg } from './images';

const PITCH_SVG = `
  <rect width="640" height="360" fill="#2f7d4f"/>
  <path d="M0 180h640" stroke="#37895a" stroke-width="360" stroke-dasharray="64"/>
  <g fill="none" stroke="white" stroke-width="3">
    <path d="M20 20h600v320H20zM320 20v320M20 95h90v170H20M620 95h-90v170h90"/>
    <circle cx="320" cy="180" r="48"/>
  </g>`;
const BALL_SVG = '<circle cx="9" cy="9" r="8" fill="white" stroke="black"/>';

/** Six seconds of a ball crossing a drawn pitch. */
export function createDemoClip(config: FfmpegConfig): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const pitchPath = path.join(directory, 'pitch.png');
    const ballPath = path.join(directory, 'ball.png');
    const outputPath = path.join(directory, 'clip.mp4');
    await writeFile(pitchPath, await renderSvg(640, 360, PITCH_SVG));
    await writeFile(ballPath, await renderSvg(18, 18, BALL_SVG));

    const ffmpegArguments = [
      ['-loop', '1', '-i', pitchPath, '-i', ballPath],
      ['-filter_complex', 'overlay=x=130+80*t:y=171+15*(6-t)*sin(2*t),format=yuv420p'],
      ['-t', '6', '-c:v', 'libx264', '-preset', 'veryfast', outputPath],
    ];
    await runProgram(config.ffmpegPath, ffmpegArguments.flat());
    return readFile(outputPath);
  });
}

import type { Segment } from '@lucarne/contracts';
import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';

export interface PacketSinks {
  video: EncodedPacketSink;
  audio: EncodedPacketSink | null;
}

/** Consecutive packets of the source, in decoding order and without their data. */
export interface PacketRange {
  video: EncodedPacket[];
  audio: EncodedPacket[];
  /** Added to a timestamp of the source, it gives the timestamp in the output. */
  offsetSec: number;
}

export interface CutPlan {
  ranges: PacketRange[];
  /** The requested segments, with their times in the output. */
  segments: Segment[];
  durationSec: number;
}

const METADATA_ONLY = { metadataOnly: true };
// H.264 and HEVC store a frame at most this many packets from its display position.
const MAX_REORDERED_PACKET_COUNT = 16;
// A decoder releases a frame only after a few later packets, which must not be the next range's.
const TRAILING_PACKET_COUNT = 4;
// An audio packet is decoded with the help of the previous one.
const AUDIO_PREROLL_SEC = 0.05;
const RANGE_GAP_SEC = 0.1;

/** The worker also assigns a frame to a segment by its timestamp, rounded to a millisecond. */
function getTimeMs(packet: EncodedPacket): number {
  return Math.round(packet.timestamp * 1000);
}

function getEndSec(packets: EncodedPacket[]): number {
  return packets.reduce(
    (endSec, packet) => Math.max(endSec, packet.timestamp + packet.duration),
    0,
  );
}

/** Groups the segments that need some of the same packets, in the order of the source. */
async function groupSegments(sink: EncodedPacketSink, segments: Segment[]) {
  const groups: { keyPacket: EncodedPacket; endMs: number; segments: Segment[] }[] = [];
  for (const segment of [...segments].sort((first, second) => first.startMs - second.startMs)) {
    const keyPacket =
      (await sink.getKeyPacket(segment.startMs / 1000, METADATA_ONLY)) ??
      (await sink.getFirstKeyPacket(METADATA_ONLY));
    if (keyPacket === null) throw new Error('The video track has no keyframe');

    const group = groups.at(-1);
    if (group && getTimeMs(keyPacket) <= group.endMs) {
      group.endMs = Math.max(group.endMs, segment.endMs);
      group.segments.push(segment);
    } else {
      groups.push({ keyPacket, endMs: segment.endMs, segments: [segment] });
    }
  }
  return groups;
}

async function listVideoPackets(sink: EncodedPacketSink, keyPacket: EncodedPacket, endMs: number) {
  const packets: EncodedPacket[] = [];
  let requiredCount = 0;
  for await (const packet of sink.packets(keyPacket, undefined, METADATA_ONLY)) {
    // In an open group of pictures, these frames refer to the previous group.
    if (packet.timestamp < keyPacket.timestamp) continue;
    packets.push(packet);
    if (getTimeMs(packet) < endMs) requiredCount = packets.length;
    if (packets.length >= requiredCount + MAX_REORDERED_PACKET_COUNT) break;
  }
  return packets.slice(0, requiredCount + TRAILING_PACKET_COUNT);
}

async function listAudioPackets(sink: EncodedPacketSink, startSec: number, endMs: number) {
  const packets: EncodedPacket[] = [];
  const firstPacket = await sink.getPacket(startSec, METADATA_ONLY);
  for await (const packet of sink.packets(firstPacket ?? undefined, undefined, METADATA_ONLY)) {
    if (getTimeMs(packet) >= endMs) break;
    // The sound can end before the range starts.
    if (getEndSec([packet]) > startSec) packets.push(packet);
  }
  return packets;
}

/** Returns the times that select the same frames in the output. */
function moveSegment({ startMs, endMs, marker }: Segment, range: PacketRange): Segment {
  const frames = [...range.video].sort((first, second) => first.timestamp - second.timestamp);
  const findFrameAt = (timeMs: number) =>
    frames.filter((frame) => getTimeMs(frame) <= timeMs).at(-1);
  const getOutputMs = (frame: EncodedPacket) => (frame.timestamp + range.offsetSec) * 1000;

  const lastFrame = findFrameAt(endMs - 1);
  if (lastFrame === undefined) throw new Error(`The video has no frame before endMs ${endMs}`);
  // A screen recording can show one frame for longer than the segment.
  const firstFrame =
    frames.find((frame) => getTimeMs(frame) >= startMs && getTimeMs(frame) < endMs) ?? lastFrame;
  const markerTimeMs = Math.min(Math.max(marker?.timeMs ?? 0, getTimeMs(firstFrame)), endMs - 1);
  return {
    startMs: Math.max(0, Math.floor(getOutputMs(firstFrame))),
    endMs: Math.ceil(getOutputMs(lastFrame)) + 1,
    marker: marker && {
      ...marker,
      timeMs: Math.ceil(getOutputMs(findFrameAt(markerTimeMs) ?? firstFrame)),
    },
  };
}

/** Reads the file's index, and no packet. Each range starts at a keyframe. */
export async function planCut(sinks: PacketSinks, segments: Segment[]): Promise<CutPlan> {
  const ranges: PacketRange[] = [];
  const movedSegments = new Map<Segment, Segment>();
  let durationSec = 0;
  for (const group of await groupSegments(sinks.video, segments)) {
    const { keyPacket, endMs } = group;
    const video = await listVideoPackets(sinks.video, keyPacket, endMs);
    const audio = sinks.audio
      ? await listAudioPackets(sinks.audio, keyPacket.timestamp - AUDIO_PREROLL_SEC, endMs)
      : [];
    const startSec = Math.min(keyPacket.timestamp, audio[0]?.timestamp ?? Infinity);
    const outputStartSec = ranges.length === 0 ? 0 : durationSec + RANGE_GAP_SEC;
    const range = { video, audio, offsetSec: outputStartSec - startSec };

    ranges.push(range);
    for (const segment of group.segments) movedSegments.set(segment, moveSegment(segment, range));
    durationSec = getEndSec([...video, ...audio]) + range.offsetSec;
  }
  return {
    ranges,
    segments: segments.flatMap((segment) => movedSegments.get(segment) ?? []),
    durationSec,
  };
}

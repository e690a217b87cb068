import { createMoment, moveEdge } from './moments';

const MOMENT = { id: 'a', startMs: 10_000, endMs: 18_000 };

it('keeps a new moment inside the video', () => {
  expect(createMoment([], 1000, 2000)).toMatchObject({ startMs: 0, endMs: 2000 });
});

it('repeats no footage of the neighbouring moments', () => {
  const moments = [MOMENT, { id: 'b', startMs: 21_000, endMs: 30_000 }];

  expect(createMoment(moments, 20_000, 60_000)).toMatchObject({ startMs: 18_000, endMs: 21_000 });
});

it('leaves at least a second between the edges', () => {
  expect(moveEdge(MOMENT, 'startMs', 30_000, 60_000).startMs).toBe(17_000);
});

it('stops an edge at the marker', () => {
  const moment = { ...MOMENT, marker: { timeMs: 15_000, x: 0, y: 0 } };

  expect(moveEdge(moment, 'endMs', 12_000, 60_000).endMs).toBe(15_001);
});

import { expect, it } from 'vitest';
import { buildCumulativeCurve } from '..';

it('draws a flat curve at initialCount without entries', () => {
  expect(buildCumulativeCurve(4, [], '2026-03-15')).toEqual([
    { date: '2026-03-14', count: 4 },
    { date: '2026-03-15', count: 4 },
  ]);
});

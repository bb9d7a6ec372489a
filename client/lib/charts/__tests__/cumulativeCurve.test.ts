import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '@shared/date';
import { buildCumulativeCurve } from '@shared/progress';
import { calculateCurveLayout, separateLabels } from '../cumulativeCurve';

const TODAY = '2027-01-07';

/** By default, 10 of 20 after 100 days. */
function createLayout(overrides = {}) {
  const curve = [
    { date: addDays(TODAY, -100), count: 0 },
    { date: TODAY, count: 10 },
  ];
  return calculateCurveLayout(
    {
      curve,
      count: 10,
      targetCount: 20,
      dueDate: null,
      forecastDate: null,
      status: 'no_due_date',
      ...overrides,
    },
    { width: 200, height: 100 },
  );
}

describe('calculateCurveLayout', () => {
  it('ends today without a due date or forecast', () => {
    expect(createLayout()).toMatchObject({
      points: [
        { x: 0, y: 100 },
        { x: 200, y: 50 },
      ],
      targetY: 0,
      dueX: null,
      forecastPoint: null,
    });
  });

  it.each([
    { status: 'on_track', dueDayCount: 100, forecastDayCount: 50, dueX: 200, forecastX: 150 },
    { status: 'behind', dueDayCount: 50, forecastDayCount: 100, dueX: 150, forecastX: 200 },
  ])('orders the due date and the forecast when $status', (testCase) => {
    const layout = createLayout({
      status: testCase.status,
      dueDate: addDays(TODAY, testCase.dueDayCount),
      forecastDate: addDays(TODAY, testCase.forecastDayCount),
    });
    expect(layout).toMatchObject({
      currentPoint: { x: 100, y: 50 },
      dueX: testCase.dueX,
      forecastPoint: { x: testCase.forecastX, y: 0 },
    });
  });

  it('clips a distant forecast at the edge and keeps its slope', () => {
    const { currentPoint, forecastPoint } = createLayout({ forecastDate: addDays(TODAY, 600) });
    expect(currentPoint.x).toBe(125);
    expect(forecastPoint).toEqual({ x: 200, y: expect.closeTo(45) });
  });

  it('starts at a missed due date that precedes the first entry', () => {
    const dueDate = addDays(TODAY, -200);
    expect(createLayout({ status: 'overdue', dueDate })).toMatchObject({
      startDate: dueDate,
      dueX: 0,
      points: [{ x: 100 }, { x: 200 }],
    });
  });

  it('lowers an exceeded target and omits the due date', () => {
    const layout = createLayout({ status: 'completed', targetCount: 5, dueDate: '2030-01-01' });
    expect(layout).toMatchObject({ currentPoint: { x: 200, y: 0 }, targetY: 50, dueX: null });
  });

  it('is level at the initial count when there are no entries', () => {
    const { points } = createLayout({ count: 5, curve: buildCumulativeCurve(5, [], TODAY) });
    expect(points).toEqual([
      { x: 0, y: 75 },
      { x: 200, y: 75 },
    ]);
  });
});

describe('separateLabels', () => {
  it('does not move labels that fit', () => {
    expect(separateLabels([150, 50], 40, 200)).toEqual([150, 50]);
  });

  it('keeps any two labels in order, apart and inside the chart', () => {
    fc.assert(
      fc.property(fc.nat(200), fc.nat(200), (firstX, secondX) => {
        const centers = separateLabels([firstX, secondX], 40, 200);
        const [leftX, rightX] = firstX <= secondX ? centers : centers.reverse();
        expect(leftX).toBeGreaterThanOrEqual(20);
        expect(rightX - leftX).toBeGreaterThanOrEqual(40);
        expect(rightX).toBeLessThanOrEqual(180);
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  detectDateOrder,
  getUnambiguousDate,
  parseClockTime,
  parseDate,
  parseDuration,
} from '..';

describe('parseDate', () => {
  it.each([
    '3.1.2026',
    ' 03. 01. 2026 ',
    '3.1.26',
    '3.\u00a01.\u00a02026',
    '2026-01-03',
    '2026/1/3',
    '20260103',
    '2026-01-03T23:30:00Z',
    '3.1.2026 14:05',
    '3. januára 2026',
    '3. ledna 2026',
    'sobota 3. LEDNA 2026',
    '3. I. 2026',
    '3 Jan 2026',
    '03-Jan-26',
    '03JAN2026',
    'January 3, 2026',
    'Sat, Jan 3rd 2026',
    'the 3rd of January 2026',
  ])('reads %j as 3 January 2026', (text) => {
    expect(getUnambiguousDate(parseDate(text))).toBe('2026-01-03');
  });

  it('gives both readings of an ambiguous date', () => {
    const date = parseDate('03/04/2026');
    expect(date).toEqual({ dayFirst: '2026-04-03', monthFirst: '2026-03-04' });
    expect(getUnambiguousDate(date)).toBeNull();
  });

  it('reads a two-digit year from 50 as 19xx', () => {
    expect(getUnambiguousDate(parseDate('1.2.98'))).toBe('1998-02-01');
  });

  it.each([
    '',
    'today',
    '31.2.2026',
    '29.2.2025',
    '13/13/2026',
    '3.1.',
    'January 2026',
    '3.1.202',
    '45123',
    '1.-3.1.2026',
    '3.1.2026?',
  ])('rejects %j', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  it('reads back any day in either order', () => {
    fc.assert(
      fc.property(fc.nat(40_000), (dayCount) => {
        const date = addDays('1950-01-01', dayCount);
        const [year, month, day] = date.split('-').map(Number);
        expect(parseDate(`${day}. ${month}. ${year}`).dayFirst).toBe(date);
        expect(parseDate(`${month}/${day}/${year}`).monthFirst).toBe(date);
      }),
      { seed: 1 },
    );
  });
});

describe('detectDateOrder', () => {
  it.each([
    [['03/04/2026', '25/04/2026'], 'dayFirst'],
    [['03/04/2026', '04/25/2026'], 'monthFirst'],
    [['3.1.2026', '4.2.2026'], 'dayFirst'],
    [['2026-01-03', '05/05/2026'], 'dayFirst'],
    [['03/04/2026', '2026-01-03'], null],
    [['25/04/2026', '04/25/2026'], null],
  ])('%j gives %j', (texts, expected) => {
    expect(detectDateOrder(texts.map(parseDate))).toBe(expected);
  });
});

describe('parseClockTime', () => {
  it.each(
    Object.entries({
      '8:35': 515,
      '08.35 h': 515,
      '0835': 515,
      '08:35:20': 515,
      '2 p.m.': 840,
      '12:10 AM': 10,
      '12:10 pm': 730,
      '24:00': 0,
    }),
  )('reads %j as %i', (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });

  it.each(['', '8', '8:60', '24:01', '8:5'])('rejects %j', (text) => {
    expect(parseClockTime(text)).toBeNull();
  });
});

describe('parseDuration', () => {
  it.each([
    '90',
    '90.0',
    "90'",
    '90 MIN.',
    '90 minút',
    '1:30',
    '01:30:00',
    '1:30 hod',
    '1h30',
    '1h 30m',
    '1,5 h',
    '1.5 hours',
    '1 hod. 30 min.',
    '1 hour and 30 minutes',
  ])('reads %j as 90 minutes', (text) => {
    expect(parseDuration(text)).toBe(90);
  });

  it('reads whole and decimal hours', () => {
    expect(['2 hod.', '1,25 h', '.5 h'].map(parseDuration)).toEqual([120, 75, 30]);
  });

  it.each(['', '-5', '1.5', '1.30 h', '1:75', '1h75', '30-40 min', '45 s', 'long'])(
    'rejects %j',
    (text) => {
      expect(parseDuration(text)).toBeNull();
    },
  );
});

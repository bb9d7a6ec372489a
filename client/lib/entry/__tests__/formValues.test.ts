import { afterEach, describe, expect, it, vi } from 'vitest';
import { test } from '@/lib/db/__tests__/fixtures';
import { MAX_DURATION_MIN } from '@shared/entry';
import { FormStorage, createFormSchema, loadEntryForm, normalizeDurationText } from '..';
import { createFormValues } from '../formValues';

const VALID_FIELDS = { procedure: 'Appendectomy', date: '2026-03-18', role: 'assist' };

function parseValues(overrides, originalDate?) {
  return createFormSchema(originalDate).safeParse({
    ...createFormValues(VALID_FIELDS),
    ...overrides,
  });
}

function getErrorCodes({ error }) {
  return Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('duration', () => {
  it.each(['90', '1:30', '1h30', '1,5 h', ' 90 min '])('reads "%s" as 90 minutes', (text) => {
    expect(parseValues({ durationMin: text }).data.durationMin).toBe(90);
    expect(normalizeDurationText(text)).toBe('1 h 30 min');
  });

  it.each(['0', '1441', '-5', '1.5', 'long'])('rejects "%s"', (text) => {
    expect(getErrorCodes(parseValues({ durationMin: text }))).toEqual({
      durationMin: 'invalid_duration',
    });
  });

  it('returns every stored duration unchanged', () => {
    const schema = createFormSchema();
    for (let durationMin = 1; durationMin <= MAX_DURATION_MIN; durationMin++) {
      const values = createFormValues({ ...VALID_FIELDS, durationMin });
      expect(schema.parse(values).durationMin).toBe(durationMin);
    }
  });
});

it('reports all invalid fields at once', () => {
  const values = { procedure: ' ', date: '1949-12-31', durationMin: 'x', notes: 'n'.repeat(5001) };
  expect(getErrorCodes(parseValues(values))).toEqual({
    procedure: 'required',
    date: 'date_too_early',
    durationMin: 'invalid_duration',
    notes: 'too_long',
  });
});

it('does not accept a stored date that is in the future in every time zone', () => {
  const result = parseValues({ date: '2999-01-01' }, '2999-01-01');
  expect(getErrorCodes(result)).toEqual({ date: 'date_in_future' });
});

const TIME_ZONES = ['Europe/Bratislava', 'Pacific/Auckland', 'America/Los_Angeles'];

test.for(TIME_ZONES.flatMap((timeZone) => ['00:30', '23:30'].map((time) => [time, timeZone])))(
  'regression (Entry): today, saved at %s in %s, stays valid and unshifted in other time zones',
  async ([time, timeZone], { database, connection }) => {
    vi.stubEnv('TZ', timeZone);
    vi.setSystemTime(new Date(`2026-03-18T${time}`));
    const setup = await loadEntryForm(connection);
    const fields = createFormSchema().parse({ ...setup.initialValues, procedure: 'Appendectomy' });
    await new FormStorage(database, setup).saveEntry(fields);

    const utcOffsets = new Set();
    for (const otherTimeZone of TIME_ZONES) {
      vi.stubEnv('TZ', otherTimeZone);
      utcOffsets.add(new Date().getTimezoneOffset());
      const { initialValues, original } = await loadEntryForm(connection, {
        entryId: setup.entryId,
      });
      expect(createFormSchema(original.date).parse(initialValues).date).toBe('2026-03-18');
    }
    expect(utcOffsets.size).toBe(TIME_ZONES.length);
  },
);

import { expect } from 'vitest';
import { addEntry, test } from '@/lib/db/__tests__/fixtures';
import { listSuggestions } from '..';

const OPTIONS = { locale: 'sk', specialty: 'general_surgery', limit: 5 };

test("lists the user's spelling first, in place of the catalog's", async ({ connection }) => {
  await addEntry(connection, { procedure: 'apendektomia' });
  const suggestions = await listSuggestions(connection, 'procedure', 'apend', OPTIONS);
  expect(suggestions[0]).toBe('apendektomia');
  expect(suggestions).toContain('Laparoskopická apendektómia');
  expect(suggestions).not.toContain('Apendektómia');
});

test('expands an abbreviation only in the procedure field', async ({ connection }) => {
  expect(await listSuggestions(connection, 'procedure', 'APPE', OPTIONS)).toContain('Apendektómia');
  expect(await listSuggestions(connection, 'diagnosis', 'APPE', OPTIONS)).toEqual([]);
});

test('offers frequent values for empty text, and not the text itself', async ({ connection }) => {
  for (const setting of ['Martin', 'Ružinov', 'Ružinov']) await addEntry(connection, { setting });
  expect(await listSuggestions(connection, 'setting', '', OPTIONS)).toEqual(['Ružinov', 'Martin']);
  expect(await listSuggestions(connection, 'setting', 'Martin', OPTIONS)).toEqual([]);
});

import { convertFile, createSettings, readImportFile } from '..';

export const TODAY = '2026-06-30';

/** `content` is bytes, text or lines. */
export async function previewFile(content, { displayName = null, ...overrides } = {}) {
  const file = await readImportFile(
    Buffer.from(Array.isArray(content) ? content.join('\n') : content),
  );
  const settings = { ...createSettings(file, overrides.tableIndex), ...overrides };
  const conversion = await convertFile(file, settings, { today: TODAY, displayName });
  const entries = conversion.acceptedRows.map(({ entry }) => entry);
  return {
    file,
    conversion,
    entries,
    listValues: (fieldName) => entries.map((entry) => entry[fieldName]),
    rejections: conversion.rejectedRows.map(({ rowNumber, code }) => `${rowNumber} ${code}`),
    questionNames: conversion.questions.map(({ name }) => name),
  };
}

import { expectServerEntries } from '../entry/entryActions';
import { expect, test } from '../support';
import { OCR_TIMEOUT, collectUploads, pickPhotos } from './captureActions';
import { renderPhoto, transformPhoto } from './photos';

const HEADER_ROWS = [
  ['Pacient: Tomáš Vrbovský', 'Rodné číslo: 880314/7265'],
  ['Dátum operácie: 12. 5. 2026', 'Trvanie operácie: 45 min'],
  ['Operatér: MUDr. Kováčová', 'Asistent: as. MUDr. Horváth'],
  ['Diagnóza: Akútna apendicitída', 'Výkon: Apendektómia'],
];

function formatReport(formatRow = (cells: string[]) => cells.join('    ')) {
  return `OPERAČNÝ PROTOKOL

${HEADER_ROWS.map(formatRow).join('\n')}

Priebeh operácie:
V celkovej anestézii otvárame dutinu brušnú striedavým rezom. Apendix je zhrubnutý, bez perforácie. Preparát odosielame na histológiu. Počet rúšok a nástrojov súhlasí. Ranu uzatvárame po vrstvách. Pán Vrbovský odchádza zo sály v stabilizovanom stave.`;
}

const PHOTOS = {
  'turned by 20°': { conditions: { skewDegrees: 20 } },
  'in steep perspective': { conditions: { pitchDegrees: 28, yawDegrees: -18 } },
  'curled and upside down': { transform: { degrees: 180, curlPixels: 60 } },
  'with a ruled table': { text: formatReport((cells) => `| ${cells.join(' | ')} |`) },
};

for (const [name, { text, conditions, transform }] of Object.entries(PHOTOS)) {
  test(`a two-column report ${name} is saved without a correction`, async ({
    page,
    openAccount,
  }) => {
    const flatPhoto = await renderPhoto(text ?? formatReport(), conditions);
    const photo = transform ? await transformPhoto(page, flatPhoto, transform) : flatPhoto;
    const account = await openAccount({ profile: { displayName: 'Peter Horváth' } });
    const uploads = collectUploads(page);

    await page.getByTestId('button-add-scan').click();
    await pickPhotos(page, photo);
    await expect(page.getByTestId('screen-review')).toBeVisible(OCR_TIMEOUT);
    await page.getByTestId('button-sent-text').click();
    const sentText = uploads[0]?.postDataJSON().text;
    expect(sentText).not.toMatch(/Vrbovsk|880314/);
    await expect(page.getByTestId('text-sent')).toHaveText(sentText);
    await expect(page.getByTestId('text-sent-value')).toHaveCount(3);
    await page.getByTestId('button-close-sheet').click();
    await expect(page.getByTestId('input-role-highlight')).toHaveText('From scan');
    await page.getByTestId('button-save-entry').click();

    await expectServerEntries(account).toMatchObject([
      {
        date: '2026-05-12',
        procedure: 'Apendektómia',
        diagnosis: expect.stringMatching(/^Akútna apendicit[ií]da$/),
        operatorName: 'MUDr. Kováčová',
        durationMin: 45,
        role: 'first_assist',
      },
    ]);
  });
}

test('a shaken photo with a legible heading is not uploaded', async ({ page, openAccount }) => {
  const photo = await renderPhoto(formatReport(), { motionPixels: { x: 6, y: 0 } });
  await openAccount();
  const uploads = collectUploads(page);

  await page.getByTestId('button-add-scan').click();
  await pickPhotos(page, photo);
  await expect(page.getByTestId('state-unreadable')).toContainText('hold still', OCR_TIMEOUT);
  await expect(page.getByTestId('button-retake')).toBeVisible();
  expect(uploads).toEqual([]);
});

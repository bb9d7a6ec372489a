import TextRecognition from '@react-native-ml-kit/text-recognition';
import { textRecognizer } from '../textRecognizer';

const LINE_FRAME = { left: 10, top: 20, width: 200, height: 30 };
const LABEL = { text: 'Operatér:', frame: { left: 10, top: 20, width: 90, height: 30 } };
const NAME = { text: 'Novák', frame: { left: 120, top: 22, width: 90, height: 28 } };

function recognizeLines(...lines: object[]) {
  const blocks = lines.map((line) => ({ lines: [{ text: 'Operatér: Novák', ...line }] }));
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ text: '', blocks });
  return textRecognizer.recognizeWords('file:///photo.jpg');
}

test('every element of every block becomes a word box', async () => {
  expect(
    await recognizeLines({ elements: [NAME], frame: LINE_FRAME }, { elements: [LABEL] }),
  ).toEqual([
    { text: 'Novák', ...NAME.frame },
    { text: 'Operatér:', ...LABEL.frame },
  ]);
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///photo.jpg');
});

test.each([
  ['an element without a frame', [LABEL, { text: 'Novák' }]],
  ['no elements', []],
])('a line with %s becomes one box', async (_description, elements) => {
  expect(await recognizeLines({ elements, frame: LINE_FRAME })).toEqual([
    { text: 'Operatér: Novák', ...LINE_FRAME },
  ]);
});

test('a word that cannot be placed at all is left out', async () => {
  expect(await recognizeLines({ elements: [LABEL, { text: 'Novák' }] })).toEqual([
    { text: 'Operatér:', ...LABEL.frame },
  ]);
});

test('the words of an upside-down page are placed in reading order', async () => {
  const elements = [
    { ...LABEL, frame: NAME.frame },
    { ...NAME, frame: LABEL.frame },
  ];
  const words = await recognizeLines({ elements });
  words.sort((first, second) => first.left - second.left);
  expect(words.map(({ text }) => text)).toEqual(['Operatér:', 'Novák']);
});

test('an image without text has no words', async () => {
  expect(await recognizeLines()).toEqual([]);
});

import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { rotateWordsUpright } from '@/lib/ocr';
import type { TextRecognizer, WordBox } from '../types';

/** Android may omit frames. A line with an unplaced word becomes one box, so no word is lost. */
function toWordBoxes(line: TextLine): WordBox[] {
  const wordBoxes = line.elements.flatMap(({ text, frame }) => (frame ? [{ text, ...frame }] : []));
  const isComplete = wordBoxes.length > 0 && wordBoxes.length === line.elements.length;
  return isComplete || !line.frame ? wordBoxes : [{ text: line.text, ...line.frame }];
}

export const textRecognizer: TextRecognizer = {
  async recognizeWords(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    // ML Kit also reads a sideways or upside-down page, and reports frames in image coordinates.
    return rotateWordsUpright(blocks.flatMap((block) => block.lines).map(toWordBoxes));
  },
};

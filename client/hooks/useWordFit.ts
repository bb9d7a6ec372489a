import { Children, useState, type ReactNode } from 'react';
import { PixelRatio, type TextLayoutEvent, type TextProps } from 'react-native';

const SCALE_STEP = 0.9;

/** A longer run, such as a link, may break anywhere. */
const MAX_WORD_LENGTH = 26;
const TRAILING_WORD = /(?:^|[\s(/-])(\p{L}+)$/u;
const LEADING_WORD = /^\p{L}\S*/u;

interface WordFit extends Pick<TextProps, 'onTextLayout'> {
  maxFontSizeMultiplier: number;
}

/** The text of a line ends with the space or hyphen at which it was wrapped, if there was one. */
function hasBrokenWord(lines: readonly { text: string }[]): boolean {
  return lines.some(({ text }, index) => {
    const prefix = TRAILING_WORD.exec(text)?.[1];
    const suffix = LEADING_WORD.exec(lines[index + 1]?.text ?? '')?.[0];
    return prefix && suffix && prefix.length + suffix.length <= MAX_WORD_LENGTH;
  });
}

/**
 * Returns the props that lower the font scale of enlarged `content` from `maxFontScale` until none
 * of its words is broken across lines, but never below 1.
 */
export function useWordFit(content: ReactNode, maxFontScale: number): WordFit {
  const [fit, setFit] = useState<{ text: string; fontScale: number } | null>(null);
  const systemFontScale = PixelRatio.getFontScale();
  if (systemFontScale <= 1) return { maxFontSizeMultiplier: maxFontScale };

  // A recycled list row gets other text, and starts again at the full scale.
  const text = Children.toArray(content).join('');
  const maxFontSizeMultiplier = fit?.text === text ? fit.fontScale : maxFontScale;

  function reduceFontScale({ nativeEvent }: TextLayoutEvent): void {
    const fontScale = Math.min(systemFontScale, maxFontSizeMultiplier);
    if (fontScale <= 1 || !hasBrokenWord(nativeEvent.lines)) return;
    setFit({ text, fontScale: Math.max(1, SCALE_STEP * fontScale) });
  }

  return { maxFontSizeMultiplier, onTextLayout: reduceFontScale };
}

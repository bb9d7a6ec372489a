import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { AppText } from '../AppText';

const BROKEN_LINES = ['Laparoskopická ', 'cholecystektó', 'mia'];

function renderText(fontScale: number) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<AppText testID="text">Laparoskopická cholecystektómia</AppText>);
}

/** Reports a layout of `lineTexts`, and returns the resulting limit of the font scale. */
function reportLayout(lineTexts: string[]) {
  const nativeEvent = { lines: lineTexts.map((text) => ({ text })) };
  fireEvent(screen.getByTestId('text'), 'textLayout', { nativeEvent });
  return screen.getByTestId('text').props.maxFontSizeMultiplier;
}

test('enlarged text shrinks until its words fit, and grows back for other text', () => {
  renderText(2);
  expect(reportLayout(BROKEN_LINES)).toBeCloseTo(1.8);
  expect(reportLayout(BROKEN_LINES)).toBeCloseTo(1.62);
  expect(reportLayout(['Laparoskopická ', 'cholecystektómia'])).toBeCloseTo(1.62);

  screen.rerender(<AppText testID="text">Sutúra</AppText>);
  expect(screen.getByTestId('text')).toHaveProp('maxFontSizeMultiplier', 2);
});

test.each([[['Ruiz-', 'Montero']], [['First\n', 'second']], [['jana.kovacova@exa', 'mple.sk']]])(
  'the lines %j keep the full scale',
  (lineTexts) => {
    renderText(2);
    expect(reportLayout(lineTexts)).toBe(2);
  },
);

test('text never shrinks below the default size', () => {
  renderText(1.1);
  reportLayout(BROKEN_LINES);
  expect(reportLayout(BROKEN_LINES)).toBe(1);
});

test('text of the default size is not measured', () => {
  renderText(1);
  expect(screen.getByTestId('text')).not.toHaveProp('onTextLayout');
});

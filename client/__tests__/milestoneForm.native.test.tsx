import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl } from './launchApp';

test('excluded words are hidden until asked for, and shown on the saved milestone', async () => {
  await launchApp('signedIn');
  await pressControl('tab-progress');
  fireEvent.press(screen.getByText('200 cases as operator'));
  await flushUpdates();
  await pressControl('button-edit-milestone');
  expect(screen.queryByTestId('input-excluded-keyword')).toBeNull();

  await pressControl('button-exclude-procedures');
  fireEvent.changeText(screen.getByTestId('input-excluded-keyword'), 'removal, preväz');
  fireEvent(screen.getByTestId('input-excluded-keyword'), 'submitEditing');
  await flushUpdates();
  expect(screen.getAllByTestId('chip-excluded-keyword')).toHaveLength(2);
  await pressControl('chip-excluded-keyword');
  await pressControl('button-save-milestone');

  expect(screen.getByTestId('list-excluded-keywords')).toHaveTextContent('except “preväz”');
  await pressControl('button-edit-milestone');
  fireEvent.press(screen.getByText('Excluded words (1)'));
  expect(screen.getByTestId('chip-excluded-keyword')).toHaveTextContent('preväz');
});

import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { flushUpdates, launchApp } from './launchApp';

jest.mock('@/screens/logbook/EntryDetailScreen', () => ({
  EntryDetailScreen: () => {
    throw new Error('The screen failed to render.');
  },
}));

async function pressControl(containerId: string, testID: string) {
  fireEvent.press(within(screen.getByTestId(containerId)).getAllByTestId(testID)[0]);
  await flushUpdates();
}

test.each([
  ['totals', 'AS weekEntryCount'],
  ['rows', 'CROSS JOIN entries'],
])(
  'regression (Storage): a failed read of the %s shows Retry, never an empty logbook',
  async (_name, sqlFragment) => {
    const { databaseOpener } = await createTestServices('signedIn');
    const connection = await databaseOpener.openDatabase('');
    const queryRows = connection.queryRows.bind(connection);
    const querySpy = jest
      .spyOn(connection, 'queryRows')
      .mockImplementation(async (sql, parameters) => {
        if (sql.includes(sqlFragment)) throw new Error('disk I/O error');
        return queryRows(sql, parameters);
      });
    await launchApp('signedIn', { databaseOpener });

    expect(screen.getByTestId('screen-logbook')).toBeOnTheScreen();
    const stateIds = screen.getAllByTestId(/^state-/).map(({ props }) => props.testID);
    expect(stateIds).toEqual(['state-read-error']);

    querySpy.mockRestore();
    await pressControl('state-read-error', 'button-retry');
    expect(screen.queryByTestId('state-read-error')).toBeNull();
    expect(screen.queryAllByTestId('row-entry')).not.toHaveLength(0);
  },
);

test('the error boundary leads from a render error back to the logbook', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp('signedIn');

  await pressControl('screen-logbook', 'row-entry');
  expect(screen.getByTestId('screen-crash')).toBeOnTheScreen();

  await pressControl('screen-crash', 'button-retry');
  expect(screen.queryByTestId('screen-crash')).toBeNull();
  expect(screen.queryAllByTestId('row-entry')).not.toHaveLength(0);
});

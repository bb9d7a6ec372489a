import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LoadingView } from '@/components/ui';
import { MILESTONE_TEMPLATES } from '@shared/catalog';
import { getToday, toYearMonth } from '@shared/date';
import { RECORD_IDS } from './createTestServices';
import { flushUpdates, launchApp } from './launchApp';

const mockNavigation = createNavigationContainerRef();
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return {
    ...actual,
    NavigationContainer: (props) => <actual.NavigationContainer {...props} ref={mockNavigation} />,
  };
});

const { entryId, milestoneId, captureId, conflictId } = RECORD_IDS;
const PARAMS_BY_ROUTE = {
  SignInCode: { email: 'a@example.test' },
  Legal: { document: 'privacy' },
  EntryDetail: { entryId },
  Review: { captureId },
  PeriodEntries: { period: toYearMonth(getToday()) },
  MilestoneDetail: { milestoneId },
  TagEntries: { milestoneId, mode: 'tag' },
  MilestoneTemplate: { templateId: MILESTONE_TEMPLATES[0].id },
  Conflict: { conflictId },
  Paywall: { reason: 'scans' },
};

const consoleError = jest.spyOn(console, 'error');

function expectLoadedScreen(routeName: string) {
  expect({
    routeName: mockNavigation.getCurrentRoute().name,
    screenIds: screen.queryAllByTestId(/^screen-(?!crash)/).map(({ props }) => props.testID),
    isLoading: screen.UNSAFE_queryAllByType(LoadingView).length > 0,
    errors: consoleError.mock.calls,
  }).toEqual({ routeName, screenIds: [expect.any(String)], isLoading: false, errors: [] });
}

test.each([
  ['signedOut', 'Welcome'],
  ['inSetup', 'Setup'],
  ['signedIn', 'Logbook'],
])(
  'regression (Navigation): %s, every route renders and leads back to %s',
  async (state, firstRouteName) => {
    await launchApp(state);
    expectLoadedScreen(firstRouteName);

    for (const routeName of mockNavigation.getRootState().routeNames.slice(1)) {
      act(() => mockNavigation.navigate(routeName, PARAMS_BY_ROUTE[routeName]));
      await flushUpdates();
      expectLoadedScreen(routeName);

      fireEvent.press(screen.getByTestId(/^button-(back|close)$/));
      await flushUpdates();
      expectLoadedScreen(firstRouteName);
    }
  },
);

test.each(['Progress', 'Profile'])('the %s tab renders', async (routeName) => {
  await launchApp('signedIn');
  act(() => mockNavigation.navigate('Tabs', { screen: routeName }));
  await flushUpdates();
  expectLoadedScreen(routeName);
});

test.each([
  ['chart-timeline', 'Progress', ['Tabs', { screen: 'Progress' }]],
  ['chart-curve', 'MilestoneDetail', ['MilestoneDetail', { milestoneId }]],
])('%s renders once its width is measured', async (testID, routeName, destination) => {
  await launchApp('signedIn');
  act(() => mockNavigation.navigate(...destination));
  await flushUpdates();
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { width: 254 } } });
  await flushUpdates();
  expect(screen.getByTestId(testID)).not.toBeEmptyElement();
  expectLoadedScreen(routeName);
});

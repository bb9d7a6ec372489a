import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LoadingView } from '@/components/ui';
import { MILESTONE_TEMPLATES } from '@shared/catalog';
import { getToday, toYearMonth } from '@shared/date';
import { App } from '../App';
import { RECORD_IDS, createTestServices } from './createTestServices';

const mockNavigation = createNavigationContainerRef();
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return {
    ...actual,
    NavigationContainer: (props) => <actual.NavigationContainer {...props} ref={mockNavigation} />,
  };
});
jest.useFakeTimers();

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
globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
afterEach(() => jest.clearAllTimers());

/** Each round lets the queries that the previous render started deliver their results. */
async function flushUpdates() {
  for (let roundIndex = 0; roundIndex < 6; roundIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

async function launchApp(state) {
  render(<App services={await createTestServices(state)} />);
  await flushUpdates();
}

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
])('%s: the app opens on %s and every route renders', async (state, firstRouteName) => {
  await launchApp(state);
  expectLoadedScreen(firstRouteName);

  for (const routeName of mockNavigation.getRootState().routeNames.slice(1)) {
    act(() => mockNavigation.navigate(routeName, PARAMS_BY_ROUTE[routeName]));
    await flushUpdates();
    expectLoadedScreen(routeName);

    act(() => mockNavigation.goBack());
    await flushUpdates();
    expectLoadedScreen(firstRouteName);
  }
});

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

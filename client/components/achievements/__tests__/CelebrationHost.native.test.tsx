import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '@/lib/i18n';
import { celebrateReward } from '@/stores/celebrationStore';
import { CelebrationHost } from '../CelebrationHost';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockRejectedValue(new Error('Haptics are unavailable.')),
}));
jest.useFakeTimers();

const REWARD = { xpGained: 10, levelBefore: 1, levelAfter: 2, milestoneChanges: [], newBadges: [] };

function renderHost() {
  render(
    <I18nextProvider i18n={i18n}>
      <CelebrationHost>
        <View testID="content" />
      </CelebrationHost>
    </I18nextProvider>,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  renderHost();
  act(() => celebrateReward(REWARD));
  expect(screen.getByTestId('celebration')).toHaveTextContent(/Level 2/);
});

test('plays one haptic, tolerates its failure and hides after the timeout', async () => {
  await act(() => jest.advanceTimersByTimeAsync(4000));
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('celebration')).toBeNull();
});

test('hides at the first touch on the screen', () => {
  fireEvent(screen.getByTestId('content'), 'touchStart');
  expect(screen.queryByTestId('celebration')).toBeNull();
});

test('does not carry over to the next session', () => {
  screen.unmount();
  renderHost();
  expect(screen.queryByTestId('celebration')).toBeNull();
});

import { type ReactElement, useState } from 'react';
import { getPlanStatus } from '@/lib/billing';
import type { ApiRequester } from '@/services/types';
import type { Entitlement } from '@shared/billing';
import { type FakeSettings, getFakeSetting, setFakeSetting } from '../fakeSettings';
import { getSecretKey } from '../storageKeys';
import { getAppWindow } from './appFrame';
import { ChoiceRow } from './ChoiceRow';
import { PanelSection } from './PanelSection';
import { usePanelAction } from './usePanelAction';
import { usePolledValue } from './usePolledValue';

const ENTITLEMENT_LABELS = { free: 'Free', trial: 'Trial', active: 'Active', expired: 'Expired' };
const AI_MODE_LABELS = {
  normal: 'Normal',
  fixed: 'Fixed',
  slow: 'Slow once',
  unavailable: '503 once',
};

const ENTITLEMENT_POLL_INTERVAL_MS = 1000;

const requestAsAccount: ApiRequester = async (...request) => {
  const { requestApi } = getAppWindow();
  const isSignedIn = localStorage.getItem(getSecretKey('session')) !== null;
  if (!requestApi || !isSignedIn) throw new Error('Sign in first.');
  return requestApi(...request);
};

async function fetchEntitlementState(): Promise<keyof typeof ENTITLEMENT_LABELS> {
  const entitlement = (await requestAsAccount('GET', '/entitlement')) as Entitlement;
  return getPlanStatus(entitlement, new Date()).state;
}

async function changeEntitlement(state: string): Promise<void> {
  await requestAsAccount('PUT', '/dev/entitlement', { state });
  // The app reads its entitlement at launch.
  getAppWindow().location.reload();
}

interface FakeSettingRowProps<Name extends keyof FakeSettings> {
  name: Name;
  label: string;
  labelByValue: Record<FakeSettings[Name], string>;
}

function FakeSettingRow<Name extends keyof FakeSettings>({
  name,
  ...labels
}: FakeSettingRowProps<Name>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(() => getFakeSetting(name));

  function handleSelect(value: FakeSettings[Name]): void {
    setFakeSetting(name, value);
    setSelectedValue(value);
  }

  return <ChoiceRow {...labels} selectedValue={selectedValue} onSelect={handleSelect} />;
}

export function ScenarioSection(): ReactElement {
  const { errorMessage, runAction } = usePanelAction();
  const entitlementState = usePolledValue(fetchEntitlementState, ENTITLEMENT_POLL_INTERVAL_MS);
  const [aiMode, setAiMode] = useState('normal');

  async function changeAiMode(mode: string): Promise<void> {
    await requestAsAccount('PUT', '/dev/ai', { mode });
    setAiMode(mode);
  }

  return (
    <PanelSection
      title="Scenarios"
      hint="Setting a plan restarts the app."
      errorMessage={errorMessage}
    >
      <ChoiceRow
        label="Plan"
        labelByValue={ENTITLEMENT_LABELS}
        selectedValue={entitlementState}
        onSelect={(state) => runAction(() => changeEntitlement(state))}
      />
      <ChoiceRow
        label="AI"
        labelByValue={AI_MODE_LABELS}
        selectedValue={aiMode}
        onSelect={(mode) => runAction(() => changeAiMode(mode))}
      />
      <FakeSettingRow
        name="microphone"
        label="Microphone"
        labelByValue={{ device: 'This computer’s', tone: 'Test tone' }}
      />
      <FakeSettingRow
        name="billingScenario"
        label="Store"
        labelByValue={{ normal: 'Sells', refusedPurchase: 'Refuses', slowRestore: 'Slow restore' }}
      />
      <FakeSettingRow
        name="deviceAuthentication"
        label="Biometrics"
        labelByValue={{ accepted: 'Accepts', refused: 'Refuses', unavailable: 'Not set up' }}
      />
      <FakeSettingRow
        name="fault"
        label="Fault"
        labelByValue={{ none: 'None', databaseRead: 'Reads fail', datePickerRender: 'Date picker' }}
      />
    </PanelSection>
  );
}

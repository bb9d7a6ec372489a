import { type ReactElement, useState } from 'react';
import { type FakeSettings, getFakeSetting, setFakeSetting } from '../fakeSettings';
import { getAppWindow } from './appFrame';
import { ChoiceRow } from './ChoiceRow';
import { PanelSection, usePanelAction } from './PanelSection';

const ENTITLEMENT_LABELS = { free: 'Free', trial: 'Trial', active: 'Active', expired: 'Expired' };
const AI_MODE_LABELS = {
  normal: 'Normal',
  fixed: 'Fixed',
  slow: 'Slow once',
  unavailable: '503 once',
};

async function putDevRoute(path: string, body: object): Promise<void> {
  const { requestApi } = getAppWindow();
  if (!requestApi) throw new Error('Sign in first.');
  await requestApi('PUT', path, body);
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
  const [entitlementState, setEntitlementState] = useState<string | null>(null);
  const [aiMode, setAiMode] = useState<string | null>(null);

  async function changeEntitlement(state: string): Promise<void> {
    await putDevRoute('/dev/entitlement', { state });
    setEntitlementState(state);
    // The app reads its entitlement at launch.
    getAppWindow().location.reload();
  }

  async function changeAiMode(mode: string): Promise<void> {
    await putDevRoute('/dev/ai', { mode });
    setAiMode(mode);
  }

  return (
    <PanelSection
      title="Scenarios"
      hint="Setting a plan restarts the app."
      errorMessage={errorMessage}
    >
      <ChoiceRow
        label="Set plan"
        labelByValue={ENTITLEMENT_LABELS}
        selectedValue={entitlementState}
        onSelect={(state) => runAction(() => changeEntitlement(state))}
      />
      <ChoiceRow
        label="Set AI"
        labelByValue={AI_MODE_LABELS}
        selectedValue={aiMode}
        onSelect={(mode) => runAction(() => changeAiMode(mode))}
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
    </PanelSection>
  );
}

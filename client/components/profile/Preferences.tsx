import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LucideIcon } from 'lucide-react-native';
import { ListGroup, ListRow, OptionSheet } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { updateSettings, useSettingsStore, type Settings } from '@/stores/settingsStore';
import { LOCALES } from '@shared/profile';
import { AppLockRow } from './AppLockRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

interface SettingRowProps<Name extends 'language' | 'appearance'> {
  name: Name;
  icon: LucideIcon;
  options: { value: Settings[Name]; label: string }[];
}

function SettingRow<Name extends 'language' | 'appearance'>({
  name,
  icon,
  options,
}: SettingRowProps<Name>): ReactNode {
  const { t } = useTranslation();
  const selectedValue = useSettingsStore((settings) => settings[name]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(name === 'language' ? 'profile.language.title' : 'profile.appearance.title');
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
        testID={`button-${name}`}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={selectedValue}
          onSelect={(value) => updateSettings({ [name]: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function Preferences(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <SettingRow
        name="language"
        icon={Globe}
        options={[
          { value: 'device', label: t('profile.language.device') },
          ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
      />
      <SettingRow
        name="appearance"
        icon={Moon}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
      />
      <AppLockRow />
    </ListGroup>
  );
}

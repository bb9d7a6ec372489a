import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField({ label, value, onChangeText, testID }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      field={{ label, testID }}
      role="searchbox"
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon icon={Search} color="textSecondary" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
            testID="button-clear-search"
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Wordmark } from '@/components/brand/Wordmark';
import { TabHeader, Tag, Touchable } from '@/components/ui';

export function LogbookHeader({ currentStreak }: { currentStreak: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const days = t('common.dayCount', { count: currentStreak });
  return (
    <TabHeader
      title={<Wordmark />}
      accessory={
        currentStreak > 0 && (
          <Touchable
            label={t('logbook.streak', { days })}
            onPress={() => navigation.navigate('Achievements')}
            style={styles.streak}
            testID="button-streak"
          >
            <Tag icon={Zap} color="warning" label={days} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  streak: { justifyContent: 'center' },
});

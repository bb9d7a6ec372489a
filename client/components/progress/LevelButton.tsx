import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, Icon } from '@/components/ui';

/** Leaves room for the tab's title on the same line. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function LevelButton({ level }: { level: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const levelName = t('achievements.level', { level });
  return (
    <Chip
      label={`${levelName}, ${t('achievements.title')}`}
      trailingIcon={ChevronRight}
      onPress={() => navigation.navigate('Achievements')}
      testID="button-achievements"
    >
      <Icon icon={Award} color="warning" size={18} />
      <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {levelName}
      </AppText>
    </Chip>
  );
}

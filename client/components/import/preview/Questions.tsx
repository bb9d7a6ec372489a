import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, TextButton } from '@/components/ui';
import { ANSWER_OPTIONS, listUnansweredRoles, type Answers, type QuestionName } from '@/lib/import';
import { QuestionCard } from '../QuestionCard';
import { RoleValueCard } from '../RoleValueCard';
import type { FileSettingsProps } from './FileSettings';

const MAX_INLINE_ROLE_COUNT = 3;

function RoleQuestions(props: FileSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { plan, settings, onOpenEditor } = props;
  const values = plan.roleValues.filter(({ recognizedRole }) => recognizedRole === null);
  if (values.length <= MAX_INLINE_ROLE_COUNT) {
    return values.map((value) => <RoleValueCard key={value.key} value={value} {...props} />);
  }
  if (listUnansweredRoles(settings, values).length === 0) return null;
  return (
    <Banner
      icon={Users}
      color="warning"
      title={t('dataImport.roles.unknown')}
      accessory={
        <TextButton label={t('dataImport.choose')} onPress={() => onOpenEditor('roles')} />
      }
    />
  );
}

export function Questions(props: FileSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { plan, settings, onChangeSettings } = props;
  const { answers } = settings;
  return (
    <>
      {plan.questions.map(({ name, example }) => (
        <QuestionCard<NonNullable<Answers[QuestionName]>>
          key={name}
          title={t(`dataImport.questions.${name}.title`)}
          label={t(`dataImport.questions.${name}.message`, { example })}
          options={ANSWER_OPTIONS[name].map((value) => ({
            value,
            label: t(`dataImport.answers.${value}`),
          }))}
          selection={answers[name] ?? null}
          onSelect={(answer) =>
            onChangeSettings({ ...settings, answers: { ...answers, [name]: answer } })
          }
          testID={`input-${name}`}
        />
      ))}
      <RoleQuestions {...props} />
    </>
  );
}

import Diff from 'lucide-react-native/icons/diff';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ListGroup,
  ListRow,
  Note,
  Row,
  SectionHeader,
  Stack,
  Tag,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import type { ConflictResolution, RecordConflict } from '@/lib/sync';
import { compareVersions, type VersionField } from '@/lib/sync/compareVersions';
import type { Milestone } from '@shared/milestone';

const RESOLUTION_KEYS = {
  keep_current: 'keepCurrent',
  use_other: 'useOther',
  keep_both: 'keepBoth',
} as const;

interface VersionCardProps {
  version: 'current' | 'other';
  updatedAt: string;
  /** Null for a deleted version. */
  fields: VersionField[] | null;
  marksDifferences: boolean;
  action: ReactNode;
}

function VersionCard({
  version,
  updatedAt,
  fields,
  marksDifferences,
  action,
}: VersionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimestampDate } = useFormatters();
  return (
    <Card testID={`card-version-${version}`}>
      <Stack gap="md">
        <Stack>
          <AppText role="heading" variant="bodyStrong">
            {t(`sync.conflict.${version}`)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${formatTimestampDate(updatedAt)} · ${formatTime(updatedAt)}`}</AppText>
        </Stack>
        {fields === null && (
          <Row>
            <Tag icon={Trash} color="error" label={t('sync.conflict.deleted')} />
          </Row>
        )}
        {fields
          ?.filter(({ value }) => marksDifferences || value)
          .map(({ name, label, value }) => (
            <Stack key={name}>
              <Row gap="sm" justify="space-between" canWrap>
                <AppText variant="label" color="textSecondary">
                  {label}
                </AppText>
                {marksDifferences && (
                  <Tag icon={Diff} color="warning" label={t('sync.conflict.differs')} />
                )}
              </Row>
              <AppText color={value ? 'text' : 'textSecondary'}>
                {value || t('entry.detail.emptyValue')}
              </AppText>
            </Stack>
          ))}
        {action}
      </Stack>
    </Card>
  );
}

interface ConflictVersionsProps {
  conflict: RecordConflict;
  milestones: readonly Milestone[];
  onResolve: (resolution: ConflictResolution) => Promise<void>;
}

/** Both versions of a record, each with the button that keeps it. */
export function ConflictVersions({
  conflict,
  milestones,
  onResolve,
}: ConflictVersionsProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { currentFields, otherFields, sharedFields } = compareVersions(conflict, {
    t,
    formatters,
    milestones,
  });

  function renderButton(resolution: ConflictResolution): ReactNode {
    return (
      <Button
        variant={resolution === 'keep_current' ? 'primary' : 'secondary'}
        label={t(`sync.conflict.${RESOLUTION_KEYS[resolution]}`)}
        onPress={() => onResolve(resolution)}
        testID={`button-${resolution.replace('_', '-')}`}
      />
    );
  }

  return (
    <>
      <Note text={t(`sync.conflict.${conflict.recordType}`)} />
      <VersionCard
        version="current"
        updatedAt={conflict.current.updatedAt}
        fields={currentFields}
        marksDifferences={conflict.canKeepBoth}
        action={renderButton('keep_current')}
      />
      <VersionCard
        version="other"
        updatedAt={conflict.other.updatedAt}
        fields={otherFields}
        marksDifferences={conflict.canKeepBoth}
        action={renderButton('use_other')}
      />
      {conflict.canKeepBoth && renderButton('keep_both')}
      {sharedFields.length > 0 && (
        <>
          <SectionHeader title={t('sync.conflict.sharedFields')} />
          <ListGroup>
            {sharedFields.map(({ name, label, value }) => (
              <ListRow key={name} label={label} value={value ?? ''} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

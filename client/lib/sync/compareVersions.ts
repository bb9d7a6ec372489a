import type { TFunction } from 'i18next';
import { describeEntryFields } from '@/lib/entry';
import type { Formatters } from '@/lib/format/formatters';
import type { Entry } from '@shared/entry';
import type { Milestone, MilestoneFields } from '@shared/milestone';
import type { RecordConflict } from './conflicts';

export interface VersionField {
  name: string;
  label: string;
  value: string | null;
}

export interface VersionComparison {
  /** The fields in which the version differs from the other one; null when it is deleted. */
  currentFields: VersionField[] | null;
  otherFields: VersionField[] | null;
  /** The filled fields that are equal in both versions. */
  sharedFields: VersionField[];
}

interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
  /** Gives the names for an entry's tags. */
  milestones: readonly Milestone[];
}

function describeEntry(
  entry: Entry,
  { t, formatters, milestones }: DescriptionContext,
): VersionField[] {
  const tagFields = (['milestoneIds', 'excludedMilestoneIds'] as const).map((name) => ({
    name,
    label: t(`sync.conflict.fields.${name}`),
    value: milestones
      .filter(({ id }) => entry[name].includes(id))
      .map((milestone) => milestone.name)
      .join(', '),
  }));
  return [...describeEntryFields(t, formatters, entry), ...tagFields];
}

function describeMilestone(
  milestone: Milestone,
  { t, formatters }: DescriptionContext,
): VersionField[] {
  const values: Record<keyof MilestoneFields, string | null> = {
    name: milestone.name,
    type: t(`common.milestoneTypes.${milestone.type}`),
    targetCount: formatters.formatNumber(milestone.targetCount),
    initialCount: formatters.formatNumber(milestone.initialCount),
    dueDate: milestone.dueDate && formatters.formatDate(milestone.dueDate),
    keywords: milestone.keywords.join(', '),
    wholeWordKeywords: milestone.wholeWordKeywords.join(', '),
    excludedKeywords: milestone.excludedKeywords.join(', '),
    matchesAnyProcedure: t(
      milestone.matchesAnyProcedure ? 'sync.conflict.yes' : 'sync.conflict.no',
    ),
    roles: milestone.roles.map((role) => t(`common.roles.${role}`)).join(', '),
  };
  return (Object.keys(values) as (keyof MilestoneFields)[]).map((name) => ({
    name,
    label: t(`milestone.fields.${name}`),
    value: values[name],
  }));
}

function describeVersion(
  version: RecordConflict['current'],
  context: DescriptionContext,
): VersionField[] | null {
  if ('procedure' in version) return describeEntry(version, context);
  return 'name' in version ? describeMilestone(version, context) : null;
}

/** Splits the translated fields of a conflict's versions into differing and shared ones. */
export function compareVersions(
  conflict: RecordConflict,
  context: DescriptionContext,
): VersionComparison {
  const currentFields = describeVersion(conflict.current, context);
  const otherFields = describeVersion(conflict.other, context);
  if (!currentFields || !otherFields) return { currentFields, otherFields, sharedFields: [] };
  const differingNames = new Set<string>(conflict.differingFields);
  return {
    currentFields: currentFields.filter(({ name }) => differingNames.has(name)),
    otherFields: otherFields.filter(({ name }) => differingNames.has(name)),
    sharedFields: currentFields.filter(({ name, value }) => value && !differingNames.has(name)),
  };
}

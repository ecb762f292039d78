import type {ReportSelection} from '../domain/reportOptions';
import type {Take} from '../domain/rows';
import {findRepeatedTakes} from '../domain/slate';
import {compareClipOrder} from './clips';
import type {FontLibrary} from './pdf/fontLibrary';
import type {ReportSource} from './reportSource';
import {createTakeFilter, getGroupId} from './segments';
import {findUnprintableText} from './unprintableText';

export const ISSUE_KINDS = [
  'noLens',
  'repeatedTake',
  'clipGap',
  'repeatedClip',
  'unprintable',
] as const;
export type IssueKind = (typeof ISSUE_KINDS)[number];

export type ReportIssue = {take: Take} & (
  | {kind: 'noLens' | 'repeatedTake' | 'repeatedClip'}
  /** `take` is the clip after the gap. */
  | {kind: 'clipGap'; firstMissingClip: number; lastMissingClip: number}
  /** `text` is the take's note, or a name that prints with the take. */
  | {kind: 'unprintable'; text: string; characters: string[]}
);

export interface CheckOptions {
  source: ReportSource;
  /** Every live take of the project, since a roll can span days. */
  takes: readonly Take[];
  selection: ReportSelection;
  /** `null` when no PDF is made; a CSV holds any character. */
  fonts: FontLibrary | null;
  /** Awaited at short intervals; rejects to cancel. */
  checkpoint: () => Promise<void>;
}

const TAKES_PER_CHUNK = 2000;

const visitTakes = async (
  {takes, checkpoint}: CheckOptions,
  visit: (take: Take) => void,
): Promise<void> => {
  for (let start = 0; start < takes.length; start += TAKES_PER_CHUNK) {
    takes.slice(start, start + TAKES_PER_CHUNK).forEach(visit);
    await checkpoint();
  }
};

/** Groups the takes by key and keeps the groups that hold one of `selectedTakes`. */
const groupAroundSelection = async (
  options: CheckOptions,
  selectedTakes: ReadonlySet<Take>,
  getKey: (take: Take) => string | number | null,
): Promise<Take[][]> => {
  const groups = new Map<ReturnType<typeof getKey>, Take[]>();
  const selectedGroups = new Set<Take[]>();
  await visitTakes(options, take => {
    const key = getKey(take);
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(take);
    if (selectedTakes.has(take)) {
      selectedGroups.add(group);
    }
  });
  return [...selectedGroups];
};

/** A roll is expected to count up from clip 1. */
const findClipIssues = (rollTakes: Take[]): ReportIssue[] =>
  rollTakes.sort(compareClipOrder).flatMap((take, index) => {
    const {clipNumber} = take;
    const previousClip = rollTakes[index - 1]?.clipNumber ?? 0;
    const issues: ReportIssue[] = [];
    if (clipNumber > previousClip + 1) {
      issues.push({
        kind: 'clipGap',
        take,
        firstMissingClip: previousClip + 1,
        lastMissingClip: clipNumber - 1,
      });
    }
    if (
      clipNumber === previousClip ||
      clipNumber === rollTakes[index + 1]?.clipNumber
    ) {
      issues.push({kind: 'repeatedClip', take});
    }
    return issues;
  });

const findTakeIssues = (
  {cameras, tables}: ReportSource,
  takes: readonly Take[],
): ReportIssue[] => {
  const repeatedIds = findRepeatedTakes(takes, cameras);
  const issues: ReportIssue[] = [];
  for (const take of takes) {
    const hasLens = take.lensId !== null && take.lensId in tables.lenses;
    if (!hasLens && take.takeNumber !== null) {
      issues.push({kind: 'noLens', take});
    }
    if (repeatedIds.has(take.id)) {
      issues.push({kind: 'repeatedTake', take});
    }
  }
  return issues;
};

/** The issues of the selected takes. None of them prevents a report. */
export const findReportIssues = async (
  options: CheckOptions,
): Promise<ReportIssue[]> => {
  const {source, selection, fonts, checkpoint} = options;
  const isSelected = createTakeFilter(source, selection);
  const selectedTakes = new Set<Take>();
  await visitTakes(
    options,
    take => isSelected(take) && selectedTakes.add(take),
  );
  const issueGroups: ReportIssue[][] = [];

  const takesByScene = await groupAroundSelection(
    options,
    selectedTakes,
    take => take.slateNumber ?? take.scene,
  );
  for (const sceneTakes of takesByScene) {
    issueGroups.push(findTakeIssues(source, sceneTakes));
    await checkpoint();
  }

  const takesByRoll = await groupAroundSelection(options, selectedTakes, take =>
    getGroupId(source.rolls, take.rollId),
  );
  for (const rollTakes of takesByRoll) {
    issueGroups.push(findClipIssues(rollTakes));
    await checkpoint();
  }

  if (fonts) {
    const texts = await findUnprintableText({
      ...options,
      takes: selectedTakes,
      fonts,
    });
    issueGroups.push(texts.map(text => ({kind: 'unprintable', ...text})));
  }
  return issueGroups.flat().filter(({take}) => selectedTakes.has(take));
};

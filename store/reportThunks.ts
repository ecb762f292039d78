import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {fillMailTemplate, formatMailDate} from '../domain/mailTemplate';
import type {ReportSelection} from '../domain/reportOptions';
import {createYielder} from '../helpers/yieldToEventLoop';
import {findReportIssues} from '../reports/checks';
import type {ReportIssue} from '../reports/checks';
import {createZipArchive} from '../reports/createZipArchive';
import {formatRange} from '../reports/listSection';
import {createFontLibrary} from '../reports/pdf/fontLibrary';
import type {ReportFile, ReportPlan} from '../reports/planReport';
import {renderReportFile} from '../reports/renderReportFile';
import type {CachedFile} from '../services/FileService';
import type {ShareService} from '../services/ShareService';
import {selectMailTemplate, selectRecipientAddresses} from './distribution';
import {selectReportFormats} from './preferences';
import {reportChoiceMade} from './reportSelection';
import {
  selectCurrentDayId,
  selectReportSelection,
  selectReportSource,
} from './reportSelectors';
import {selectProject, selectTakesByDay} from './rowSelectors';
import {loadProjectTakes, readLogo} from './rowThunks';
import type {AppThunk} from './types';

export interface ReportJob {
  signal: AbortSignal;
  /** Receives the completed fraction, 0 to 1, in whole percent. */
  onProgress: (fraction: number) => void;
}

export interface WrittenFiles {
  cachedFiles: CachedFile[];
  /** The total size of `cachedFiles`. */
  byteCount: number;
}

/** Yields to the event loop when due, and rejects once `signal` is aborted. */
const createCheckpoint = (signal: AbortSignal): (() => Promise<void>) => {
  const yieldIfDue = createYielder();
  return async () => {
    await yieldIfDue();
    if (signal.aborted) {
      throw new Error('The report job was aborted');
    }
  };
};

/** A change of day or camera clears the roll, which may not belong to it. */
export const changeReportSelection =
  (projectId: string, changes: Partial<ReportSelection>): AppThunk =>
  (dispatch, getState) => {
    const previous = selectReportSelection(getState(), projectId);
    const selection = {...previous, ...changes};
    if (
      selection.dayId !== previous.dayId ||
      selection.cameraId !== previous.cameraId
    ) {
      selection.rollId = changes.rollId ?? null;
    }
    const currentDayId = selectCurrentDayId(getState(), projectId);
    dispatch(reportChoiceMade({projectId, currentDayId, selection}));
  };

/** A logo that cannot be read is reported, and the report is made without it. */
const readReportLogo =
  (projectId: string): AppThunk<Promise<Uint8Array | null>> =>
  async (dispatch, getState, {crashReporter}) => {
    const logoKey = selectProject(getState(), projectId)?.logoKey;
    try {
      return logoKey ? await dispatch(readLogo(projectId, logoKey)) : null;
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  };

/** Hands each rendered file to `consumeFile`, so that only one is in memory. */
const renderReportFiles =
  (
    projectId: string,
    reportFiles: readonly ReportFile[],
    {signal, onProgress}: ReportJob,
    consumeFile: (file: ReportFile, bytes: Uint8Array) => Promise<void>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {files}) => {
    const checkpoint = createCheckpoint(signal);
    const resources = {
      fonts: createFontLibrary(fileName => files.readFont(fileName)),
      logoJpeg: await dispatch(readReportLogo(projectId)),
      createdAt: Date.now(),
    };
    const totalClipCount = sumBy(reportFiles, file => file.clipCount);
    let renderedClipCount = 0;
    let reportedPercent = 0;
    for (const file of reportFiles) {
      const bytes = await renderReportFile(file, resources, fraction => {
        const clipCount = renderedClipCount + fraction * file.clipCount;
        const percent = Math.floor((100 * clipCount) / totalClipCount);
        if (percent > reportedPercent) {
          reportedPercent = percent;
          onProgress(percent / 100);
        }
        return checkpoint();
      });
      await checkpoint();
      await consumeFile(file, bytes);
      renderedClipCount += file.clipCount;
    }
    await checkpoint();
  };

/** Renders `reportFiles` into the cache. Rejects when the job is aborted. */
export const writeReportFiles =
  (
    projectId: string,
    reportFiles: readonly ReportFile[],
    job: ReportJob,
  ): AppThunk<Promise<WrittenFiles>> =>
  async (dispatch, _getState, {files}) => {
    const written: WrittenFiles = {cachedFiles: [], byteCount: 0};
    await dispatch(
      renderReportFiles(projectId, reportFiles, job, async (file, bytes) => {
        written.cachedFiles.push(
          await files.writeCacheFile(file.name, file.mimeType, bytes),
        );
        written.byteCount += bytes.length;
      }),
    );
    return written;
  };

/** As `writeReportFiles`, into one ZIP. Can reject with an `ArchiveSizeError`. */
export const writeReportArchive =
  (
    projectId: string,
    plan: ReportPlan,
    job: ReportJob,
  ): AppThunk<Promise<WrittenFiles>> =>
  async (dispatch, _getState, {files}) => {
    const archive = createZipArchive(createCheckpoint(job.signal));
    await dispatch(
      renderReportFiles(projectId, plan.files, job, ({name}, bytes) =>
        archive.addFile(name, bytes),
      ),
    );
    const bytes = archive.finish();
    return {
      cachedFiles: [
        await files.writeCacheFile(plan.archiveName, 'application/zip', bytes),
      ],
      byteCount: bytes.length,
    };
  };

/** Over several days, `{day}` and `{date}` give the first and the last. */
export const composeReportMail =
  (
    projectId: string,
    {days}: ReportPlan,
    attachments: readonly CachedFile[],
  ): AppThunk<ReturnType<ShareService['composeMail']>> =>
  (_dispatch, getState, {share}) => {
    const state = getState();
    const dates = uniq(days.map(({date}) => date));
    return share.composeMail({
      ...fillMailTemplate(selectMailTemplate(state, projectId), {
        project: selectProject(state, projectId)?.name ?? '',
        day: formatRange(days.map(({dayNumber}) => `${dayNumber}`)),
        date: formatRange(dates.map(formatMailDate), ' – '),
      }),
      recipients: selectRecipientAddresses(state, projectId),
      attachments,
    });
  };

/** Loads every take first, since a roll's clips can span days. */
export const checkReport =
  (projectId: string, signal: AbortSignal): AppThunk<Promise<ReportIssue[]>> =>
  async (dispatch, getState, {files}) => {
    const checkpoint = createCheckpoint(signal);
    await dispatch(loadProjectTakes(projectId));
    await checkpoint();
    const state = getState();
    const source = selectReportSource(state, projectId);
    if (!source) {
      return [];
    }
    return findReportIssues({
      source,
      takes: Object.values(selectTakesByDay(state, projectId)).flat(),
      selection: selectReportSelection(state, projectId),
      fonts: selectReportFormats(state).includes('pdf')
        ? createFontLibrary(fileName => files.readFont(fileName))
        : null,
      checkpoint,
    });
  };

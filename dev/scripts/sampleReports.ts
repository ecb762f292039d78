/** `npm run sample-reports -- <outputDirectory>`: every report type and format. */
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {REPORT_FORMATS} from '../../domain/reportOptions';
import type {ReportSelection} from '../../domain/reportOptions';
import {renderReportFile} from '../../reports/renderReportFile';
import {buildSampleProject} from '../sample/sampleProject';
import {runCommand, SetupError} from '../server/runCommand';
import {buildPdfResources, planFiles} from '../testing/reportFiles';

runCommand(
  async () => {
    const [directoryArgument] = process.argv.slice(2);
    if (!directoryArgument) {
      throw new SetupError(
        'Usage: npm run sample-reports -- <outputDirectory>',
      );
    }
    // npm runs scripts in the project root; INIT_CWD is where it was called.
    const outputDirectory = path.resolve(
      process.env.INIT_CWD ?? '',
      directoryArgument,
    );
    await mkdir(outputDirectory, {recursive: true});

    const {rows, logState} = buildSampleProject();
    const dayId = logState.currentDayId;
    const selections: Partial<ReportSelection>[] = [
      {type: 'cameraReport', dayId},
      {type: 'cameraReport', dayId, isFilePerDay: true},
      {type: 'cameraList'},
      {type: 'lensList'},
    ];
    const resources = buildPdfResources();
    for (const selection of selections) {
      for (const file of planFiles(rows, REPORT_FORMATS, selection)) {
        const filePath = path.join(outputDirectory, file.name);
        await writeFile(filePath, await renderReportFile(file, resources));
        console.log(filePath);
      }
    }
    return 0;
  },
  {interruptExitCode: 130},
);

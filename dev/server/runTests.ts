/** `npm test`. Usage: runTests.ts [suite] [arguments of Jest or Playwright] */
import os from 'node:os';
import once from 'lodash/once';
import {assertPopplerInstalled, findChromium} from './prerequisites';
import {servePreviewBuild} from './previewServer';
import {getBinaryPath, runProcess} from './processes';
import {runCommand} from './runCommand';
import {connectTestBackend, getTestEnvironment} from './testEnvironment';

const SUITES = ['unit', 'rules', 'emulator', 'e2e', 'screenshots'] as const;
type Suite = (typeof SUITES)[number];

const commandArgs = process.argv.slice(2);
const selectedSuite = SUITES.find(suite => suite === commandArgs[0]);
const suites = selectedSuite
  ? [selectedSuite]
  : SUITES.filter(suite => suite !== 'screenshots');
const runnerArgs = commandArgs.slice(selectedSuite ? 1 : 0);
// A filter that applies to every suite matches no file in most of them.
const allowsEmptySuite = suites.length > 1 && runnerArgs.length > 0;

runCommand(
  async scope => {
    const getPorts = once(() =>
      connectTestBackend(scope, selectedSuite === 'rules'),
    );

    const runJest = (configPath: string, env?: Record<string, string>) =>
      runProcess(scope, {
        command: getBinaryPath('jest'),
        args: [
          `--config=${configPath}`,
          ...(allowsEmptySuite ? ['--passWithNoTests'] : []),
          ...runnerArgs,
        ],
        env,
      });

    const runPlaywright = async (project: string) => {
      const ports = await getPorts();
      const outputDirectory = await scope.createTemporaryDirectory(os.tmpdir());
      const previewUrl = await servePreviewBuild(scope, outputDirectory, ports);
      return runProcess(scope, {
        command: getBinaryPath('playwright'),
        args: [
          'test',
          `--project=${project}`,
          ...(allowsEmptySuite ? ['--pass-with-no-tests'] : []),
          ...runnerArgs,
        ],
        env: {...getTestEnvironment(ports), ROLLSHEET_PREVIEW_URL: previewUrl},
      });
    };

    const runSuite = async (suite: Suite): Promise<boolean> => {
      switch (suite) {
        case 'unit':
          return runJest('jest.config.js');
        case 'rules':
        case 'emulator':
          return runJest(
            `jest.${suite}.config.js`,
            getTestEnvironment(await getPorts()),
          );
        case 'e2e':
        case 'screenshots':
          return runPlaywright(suite);
      }
    };

    if (suites.includes('e2e') || suites.includes('screenshots')) {
      findChromium();
    }
    if (suites.includes('e2e')) {
      assertPopplerInstalled();
    }
    const failedSuites: Suite[] = [];
    for (const suite of suites) {
      console.log(`\nSuite: ${suite}`);
      if (!(await runSuite(suite))) {
        failedSuites.push(suite);
      }
    }
    if (failedSuites.length > 0) {
      console.error(`\nFailed suites: ${failedSuites.join(', ')}`);
      return 1;
    }
    return 0;
  },
  {interruptExitCode: 130},
);

import kebabCase from 'lodash/kebabCase';
import {test} from '../harness/test';

test.beforeEach(({app}) => app.signIn({billing: {status: 'active'}}));

const SAMPLE_OPTIONS = {
  hasLongNames: true,
  cameraCount: 26,
  dayCount: 2,
  takeCount: 40,
  project: {episodic: true},
};

test('the tabs with long names and 26 cameras', async ({app, capture}) => {
  await app.seedSample(SAMPLE_OPTIONS);

  for (const tab of ['Projects', 'Log', 'Reports', 'Settings'] as const) {
    await app.selectTab(tab);
    await capture(`long-names-${kebabCase(tab)}`);
  }
});

for (const route of [
  'ProjectHome',
  'ProjectEditor',
  'Cameras',
  'CameraEditor',
  'Rolls',
  'RollEditor',
  'Days',
  'DayEditor',
  'Library',
  'Takes',
  'TakeEditor',
  'Distribution',
] as const) {
  test(`${route} with long names and 26 cameras`, async ({app, capture}) => {
    await app.setOffline();
    const {projectId, rows} = await app.seedSample(SAMPLE_OPTIONS);

    await app.pushScreen(route, {
      projectId,
      cameraId: rows.cameras[0].id,
      rollId: rows.rolls[0].id,
      dayId: rows.days[0].id,
      takeId: rows.takes[0].id,
    });

    await capture(`long-names-${kebabCase(route)}`);
  });
}

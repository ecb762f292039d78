import {groupCameras} from '../../domain/rowGroups';
import {findRepeatedTakes} from '../../domain/slate';
import {generateProject} from './generateProject';

test.each([0, 1, 1234])('generates exactly %i takes', takeCount => {
  expect(generateProject({takeCount}).rows.takes).toHaveLength(takeCount);
});

test('an equal seed gives equal takes', () => {
  const generateStops = seed =>
    generateProject({takeCount: 50, seed}).rows.takes.map(({stop}) => stop);

  expect(generateStops(7)).toEqual(generateStops(7));
  expect(generateStops(7)).not.toEqual(generateStops(8));
});

test('repeats no slate and take on a camera', () => {
  const {takes, cameras} = generateProject({takeCount: 2000}).rows;
  const camerasById = Object.fromEntries(cameras.map(row => [row.id, row]));

  expect(findRepeatedTakes(takes, groupCameras(camerasById)).size).toBe(0);
});

import {getProjectTile} from './projectTile';

describe('getProjectTile', () => {
  it.each([
    ['Night Ferry', 'NF'],
    ['The Orchard S2', 'TO'],
    ['proj', 'P'],
    ['"Été" - 2027', 'É2'],
    ['東京 物語', '東物'],
    ['$&', '$'],
  ])('abbreviates %s to %s', (name, expected) => {
    expect(getProjectTile({id: 'project-1', name}).initials).toBe(expected);
  });

  it('keeps the colour after a rename', () => {
    expect(getProjectTile({id: 'project-1', name: 'Old'}).color).toBe(
      getProjectTile({id: 'project-1', name: 'New'}).color,
    );
  });
});

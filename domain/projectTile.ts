import sumBy from 'lodash/sumBy';
import words from 'lodash/words';

/** Each has a contrast above 9:1 with white initials. */
const TILE_COLORS = [
  '#1F3A52',
  '#47284A',
  '#2B4030',
  '#54341C',
  '#2F3260',
  '#542630',
] as const;

export interface ProjectTile {
  initials: string;
  color: string;
}

/** The first characters of the first two words; `Night Ferry` gives `NF`. */
const getInitials = (name: string): string => {
  const nameWords = name.split(/\s+/).flatMap(part => words(part).slice(0, 1));
  return (nameWords.length > 0 ? nameWords : [name])
    .slice(0, 2)
    .map(word => Array.from(word.toUpperCase())[0] ?? '')
    .join('');
};

/** What stands in for a missing logo. The colour survives a rename. */
export const getProjectTile = ({
  id,
  name,
}: {
  id: string;
  name: string;
}): ProjectTile => {
  const checksum = sumBy(Array.from(id), character => character.charCodeAt(0));
  return {
    initials: getInitials(name),
    color: TILE_COLORS[checksum % TILE_COLORS.length] ?? TILE_COLORS[0],
  };
};

import type {ReportSelection} from '../domain/reportOptions';
import type {Take} from '../domain/rows';
import type {FontLibrary} from './pdf/fontLibrary';
import {findUncommonCharacters} from './printableText';
import type {ReportSource} from './reportSource';
import {getReportedRoll} from './segments';

export interface UnprintableText {
  take: Take;
  text: string;
  characters: string[];
}

interface SearchOptions {
  source: ReportSource;
  takes: Iterable<Take>;
  selection: ReportSelection;
  fonts: FontLibrary;
  checkpoint: () => Promise<void>;
}

const TAKES_PER_CHUNK = 200;

/** The user text, other than its note, that prints with `take`. */
const listPrintedNames = (
  {
    source: {project, tables, days, cameras, rolls},
    selection: {type},
  }: SearchOptions,
  take: Take,
): (string | null | undefined)[] => {
  const roll = getReportedRoll(rolls, take.rollId);
  const lens = tables.lenses[take.lensId ?? ''];
  const names = [
    project.name,
    project.company,
    days.byRowId[take.dayId]?.row.unitName,
    roll?.code,
    take.episode,
    take.scene,
  ];
  if (type === 'lensList') {
    return [...names, lens?.setName, lens?.make, lens?.serial];
  }
  names.push(roll?.media, roll?.cameraModel, roll?.cameraSerial);
  if (type === 'cameraList') {
    const camera = cameras.byRowId[take.cameraId]?.row;
    names.push(camera?.model, camera?.serial);
  } else {
    names.push(
      lens?.setName,
      lens?.serial,
      tables.luts[take.lutId ?? '']?.name,
    );
    for (const id of take.filterIds) {
      names.push(tables.filters[id]?.name);
    }
    for (const id of roll?.crewMemberIds ?? []) {
      names.push(tables.crew[id]?.name, tables.crew[id]?.role);
    }
  }
  return names;
};

/**
 * Finds text with a character that no bundled font has. A name is reported
 * once, with its first take. Latin-1 text reads no font file.
 */
export const findUnprintableText = async (
  options: SearchOptions,
): Promise<UnprintableText[]> => {
  const {takes, selection, fonts, checkpoint} = options;
  const candidates: UnprintableText[] = [];
  const addCandidate = (take: Take, text: string): void => {
    const characters = findUncommonCharacters(text);
    if (characters.length > 0) {
      candidates.push({take, text, characters: [...new Set(characters)]});
    }
  };

  const checkedNames = new Set<string>();
  let checkedCount = 0;
  for (const take of takes) {
    for (const name of listPrintedNames(options, take)) {
      if (name && !checkedNames.has(name)) {
        checkedNames.add(name);
        addCandidate(take, name);
      }
    }
    if (selection.type === 'cameraReport' && take.notes !== '') {
      addCandidate(take, take.notes);
    }
    if (++checkedCount % TAKES_PER_CHUNK === 0) {
      await checkpoint();
    }
  }

  const unprintableCharacters = new Set<string>();
  for (const character of new Set(
    candidates.flatMap(text => text.characters),
  )) {
    if ((await fonts.findFont(character)) === null) {
      unprintableCharacters.add(character);
    }
    await checkpoint();
  }
  return candidates
    .map(candidate => ({
      ...candidate,
      characters: candidate.characters.filter(character =>
        unprintableCharacters.has(character),
      ),
    }))
    .filter(({characters}) => characters.length > 0);
};

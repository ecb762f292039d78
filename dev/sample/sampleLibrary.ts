import type {BaseRow, CrewMember, Lens, NamedRow} from '../../domain/rows';
import {buildLens} from '../testing/builders';

export interface SampleLibrary {
  lenses: Lens[];
  filters: NamedRow[];
  luts: NamedRow[];
  crew: CrewMember[];
}

const PRIME_SETS = {
  'Set 1': ['18-0412', '25-0449', '32-0486', '50-0523', '75-0560', '100-0597'],
  'Set 2': ['25-1105', '32-1146', '50-1187'],
};
const ZOOMS = [
  {focalMm: 15, focalMaxMm: 40, serial: '204417'},
  {focalMm: 24, focalMaxMm: 290, serial: '198820'},
];
const FILTER_NAMES = ['ND .3', 'ND .6', 'ND .9', 'ND 1.2', 'BPM 1/4', 'Pola'];
const LUT_NAMES = ['Day v2', 'Night v3', 'Rec 709'];
const CREW_ROLES = ['Director', 'DP', '1st AC', '2nd AC'];

export const buildSampleLibrary = (
  createBaseRow: () => BaseRow,
): SampleLibrary => ({
  lenses: [
    ...Object.entries(PRIME_SETS).flatMap(([setName, serials]) =>
      serials.map(serial =>
        buildLens({
          ...createBaseRow(),
          setName,
          make: 'Cooke S4/i',
          focalMm: parseInt(serial, 10),
          serial,
        }),
      ),
    ),
    ...ZOOMS.map(zoom =>
      buildLens({
        ...createBaseRow(),
        setName: 'Zooms',
        make: 'Angénieux Optimo',
        ...zoom,
      }),
    ),
  ],
  filters: FILTER_NAMES.map(name => ({...createBaseRow(), name})),
  luts: LUT_NAMES.map(name => ({...createBaseRow(), name})),
  crew: CREW_ROLES.map(role => ({
    ...createBaseRow(),
    name: `${role} name`,
    role,
  })),
});

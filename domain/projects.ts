import {boolean, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {MAX_LENGTH} from './limits';
import {DISTANCE_UNITS, PAPER_SIZES, SLATING_STYLES} from './rows';
import type {Project, UnstampedRow} from './rows';
import {
  createOptionalLineSchema,
  createRequiredLineSchema,
} from './textSchemas';

export type RegionalSettings = Pick<
  Project,
  'slatingStyle' | 'distanceUnit' | 'paperSize'
>;

export type ProjectFields = RegionalSettings &
  Pick<Project, 'name' | 'company' | 'episodic'>;

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const US_SLATING_REGIONS = 'US CA MX PR'.split(' ');
/** Sets in these regions call focus in feet, even where the country is metric. */
const IMPERIAL_REGIONS = 'US CA MX PR GB IE AU NZ ZA IN'.split(' ');

/** Defaults for a new project. `locale` is a BCP 47 tag, such as `en-GB`. */
export const getRegionalSettings = (locale: string): RegionalSettings => {
  // iOS appends keywords that are not BCP 47, as in `en-US@calendar=buddhist`.
  const {region = ''} = new Intl.Locale(locale.replace(/@.*/, '')).maximize();
  return {
    slatingStyle: US_SLATING_REGIONS.includes(region) ? 'US' : 'UK',
    distanceUnit: IMPERIAL_REGIONS.includes(region) ? 'imperial' : 'metric',
    paperSize: LETTER_REGIONS.includes(region) ? 'Letter' : 'A4',
  };
};

export const createProjectRow = (
  id: string,
  fields: ProjectFields,
): UnstampedRow<Project> => ({
  id,
  projectId: id,
  deletedAt: null,
  logoKey: null,
  memberIds: [],
  writerIds: [],
  isShared: false,
  ...fields,
});

export const projectSchema: ObjectSchema<ProjectFields> = object({
  name: createRequiredLineSchema(
    MAX_LENGTH.name,
    'nameRequired',
    'nameTooLong',
  ),
  company: createOptionalLineSchema(MAX_LENGTH.name, 'companyTooLong'),
  slatingStyle: string().oneOf(SLATING_STYLES).required(),
  episodic: boolean().required(),
  distanceUnit: string().oneOf(DISTANCE_UNITS).required(),
  paperSize: string().oneOf(PAPER_SIZES).required(),
});

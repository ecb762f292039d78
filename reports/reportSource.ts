import {groupCameras, groupDays, groupRolls} from '../domain/rowGroups';
import type {RowGroups} from '../domain/rowGroups';
import type {
  Camera,
  Project,
  ProjectTables,
  Roll,
  ShootDay,
} from '../domain/rows';

export type ReportProject = Pick<
  Project,
  'id' | 'name' | 'company' | 'distanceUnit' | 'paperSize'
>;

export type ReportTables = Pick<
  ProjectTables,
  'cameras' | 'rolls' | 'days' | 'lenses' | 'filters' | 'luts' | 'crew'
>;

/** The rows that takes refer to. Tombstones are included, and still print. */
export interface ReportSource {
  project: ReportProject;
  tables: ReportTables;
  days: RowGroups<ShootDay>;
  cameras: RowGroups<Camera>;
  rolls: RowGroups<Roll>;
}

export const createReportSource = (
  project: ReportProject,
  tables: ReportTables,
): ReportSource => ({
  project,
  tables,
  days: groupDays(tables.days),
  cameras: groupCameras(tables.cameras),
  rolls: groupRolls(tables.rolls),
});

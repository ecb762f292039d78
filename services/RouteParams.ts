export interface ProjectParams {
  projectId: string;
}

export type GuidePageId =
  | 'firstProject'
  | 'logging'
  | 'usSlating'
  | 'ukSlating'
  | 'episodic'
  | 'camerasAndUnits'
  | 'editingTakes'
  | 'lensSets'
  | 'reports'
  | 'distro'
  | 'sharing'
  | 'offline'
  | 'backups'
  | 'subscription'
  | 'account';

type NoParams = Record<never, never>;

/** The props of every screen. A `null` row id opens an editor on a new row. */
export interface RouteParams {
  SignIn: NoParams;
  Projects: NoParams;
  Log: NoParams;
  Reports: NoParams;
  Settings: NoParams;
  ProjectEditor: {projectId: string | null};
  ProjectHome: ProjectParams;
  Cameras: ProjectParams;
  CameraEditor: ProjectParams & {cameraId: string | null};
  Rolls: ProjectParams;
  RollEditor: ProjectParams & {rollId: string | null};
  Days: ProjectParams;
  DayEditor: ProjectParams & {dayId: string | null};
  Library: ProjectParams;
  LensSetEditor: ProjectParams;
  LensImport: ProjectParams;
  Takes: ProjectParams;
  TakeEditor: ProjectParams & {takeId: string};
  ReportPreview: ProjectParams & {fileName: string};
  ReportChecks: ProjectParams;
  Distribution: ProjectParams;
  Sharing: ProjectParams;
  AcceptInvite: NoParams;
  /** `onSubscribed` runs after the Paywall has closed with access granted. */
  Paywall: {onSubscribed?: () => void};
  Backups: NoParams;
  UnsyncedTakes: NoParams;
  DeleteAccount: NoParams;
  Guide: NoParams;
  GuidePage: {pageId: GuidePageId};
  Licences: NoParams;
}

export type RouteName = keyof RouteParams;

export const TAB_NAMES = [
  'Projects',
  'Log',
  'Reports',
  'Settings',
] as const satisfies readonly RouteName[];
export type TabName = (typeof TAB_NAMES)[number];

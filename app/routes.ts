import type {ComponentType} from 'react';
import type {Message} from '../i18n/createMessages';
import type {RouteName, RouteParams} from '../services/RouteParams';
import {Backups} from '../views/backups/Backups';
import {CameraEditor} from '../views/cameras/CameraEditor';
import {Cameras} from '../views/cameras/Cameras';
import {DayEditor} from '../views/days/DayEditor';
import {Days} from '../views/days/Days';
import {Distribution} from '../views/distribution/Distribution';
import {Guide} from '../views/guide/Guide';
import {GuidePage} from '../views/guide/GuidePage';
import {AcceptInvite} from '../views/invite/AcceptInvite';
import {LensImport} from '../views/library/LensImport';
import {LensSetEditor} from '../views/library/LensSetEditor';
import {Library} from '../views/library/Library';
import {Licences} from '../views/licences/Licences';
import {Log} from '../views/log/Log';
import {Paywall} from '../views/paywall/Paywall';
import {ProjectEditor} from '../views/project-editor/ProjectEditor';
import {ProjectHome} from '../views/project-home/ProjectHome';
import {Projects} from '../views/projects/Projects';
import {ReportChecks} from '../views/reports/ReportChecks';
import {ReportPreview} from '../views/reports/ReportPreview';
import {Reports} from '../views/reports/Reports';
import {RollEditor} from '../views/rolls/RollEditor';
import {Rolls} from '../views/rolls/Rolls';
import {DeleteAccount} from '../views/settings/DeleteAccount';
import {Settings} from '../views/settings/Settings';
import {Sharing} from '../views/sharing/Sharing';
import {SignIn} from '../views/sign-in/SignIn';
import {UnsyncedTakes} from '../views/sync-status/UnsyncedTakes';
import {TakeEditor} from '../views/take-editor/TakeEditor';
import {Takes} from '../views/takes/Takes';
import {messages} from './messages';

export interface RouteDefinition<Route extends RouteName> {
  /** A function, so that Metro evaluates a screen's modules on first use. */
  getComponent: () => ComponentType<RouteParams[Route]>;
  /** The top bar's title; a screen without one sets its own or has none. */
  title?: Message;
  /** For a screen that shows the slate itself or is outside the tabs. */
  hidesSlateBar?: boolean;
}

export const routes: {[Route in RouteName]: RouteDefinition<Route>} = {
  SignIn: {getComponent: () => SignIn, hidesSlateBar: true},
  Projects: {getComponent: () => Projects},
  Log: {getComponent: () => Log, hidesSlateBar: true},
  Reports: {getComponent: () => Reports},
  Settings: {getComponent: () => Settings},
  ProjectEditor: {getComponent: () => ProjectEditor},
  ProjectHome: {getComponent: () => ProjectHome, hidesSlateBar: true},
  Cameras: {getComponent: () => Cameras, title: messages.cameras},
  CameraEditor: {getComponent: () => CameraEditor},
  Rolls: {getComponent: () => Rolls, title: messages.rolls},
  RollEditor: {getComponent: () => RollEditor},
  Days: {getComponent: () => Days, title: messages.days},
  DayEditor: {getComponent: () => DayEditor},
  Library: {getComponent: () => Library, title: messages.library},
  LensSetEditor: {
    getComponent: () => LensSetEditor,
    title: messages.lensSetEditor,
  },
  LensImport: {getComponent: () => LensImport, title: messages.lensImport},
  Takes: {getComponent: () => Takes, title: messages.takes},
  TakeEditor: {getComponent: () => TakeEditor},
  ReportPreview: {
    getComponent: () => ReportPreview,
    title: messages.reportPreview,
  },
  ReportChecks: {
    getComponent: () => ReportChecks,
    title: messages.reportChecks,
  },
  Distribution: {
    getComponent: () => Distribution,
    title: messages.distribution,
  },
  Sharing: {getComponent: () => Sharing, title: messages.sharing},
  AcceptInvite: {getComponent: () => AcceptInvite, hidesSlateBar: true},
  Paywall: {getComponent: () => Paywall, hidesSlateBar: true},
  Backups: {getComponent: () => Backups, title: messages.backups},
  UnsyncedTakes: {
    getComponent: () => UnsyncedTakes,
    title: messages.unsyncedTakes,
  },
  DeleteAccount: {
    getComponent: () => DeleteAccount,
    title: messages.deleteAccount,
  },
  Guide: {getComponent: () => Guide, title: messages.guide},
  GuidePage: {getComponent: () => GuidePage},
  Licences: {getComponent: () => Licences, title: messages.licences},
};

const isRouteName = (name: string): name is RouteName => name in routes;

export const ROUTE_NAMES = Object.keys(routes).filter(isRouteName);

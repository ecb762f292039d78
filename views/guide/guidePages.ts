import type {Message} from '../../i18n/createMessages';
import type {GuidePageId} from '../../services/RouteParams';
import type {GuidePageContent} from './guidePageModel';
import {messages} from './messages';
import {account} from './pages/account';
import {backups} from './pages/backups';
import {camerasAndUnits} from './pages/camerasAndUnits';
import {distro} from './pages/distro';
import {editingTakes} from './pages/editingTakes';
import {episodic} from './pages/episodic';
import {firstProject} from './pages/firstProject';
import {lensSets} from './pages/lensSets';
import {logging} from './pages/logging';
import {offline} from './pages/offline';
import {reports} from './pages/reports';
import {sharing} from './pages/sharing';
import {subscription} from './pages/subscription';
import {ukSlating} from './pages/ukSlating';
import {usSlating} from './pages/usSlating';

export const guidePages: Record<GuidePageId, GuidePageContent> = {
  account,
  backups,
  camerasAndUnits,
  distro,
  editingTakes,
  episodic,
  firstProject,
  lensSets,
  logging,
  offline,
  reports,
  sharing,
  subscription,
  ukSlating,
  usSlating,
};

export const GUIDE_CHAPTERS: {title: Message; pageIds: GuidePageId[]}[] = [
  {title: messages.start, pageIds: ['firstProject', 'lensSets']},
  {
    title: messages.onSet,
    pageIds: [
      'logging',
      'usSlating',
      'ukSlating',
      'episodic',
      'camerasAndUnits',
      'editingTakes',
    ],
  },
  {title: messages.atWrap, pageIds: ['reports', 'distro']},
  {
    title: messages.yourData,
    pageIds: ['sharing', 'offline', 'backups', 'subscription', 'account'],
  },
];

/** In reading order. */
export const GUIDE_PAGE_IDS = GUIDE_CHAPTERS.flatMap(({pageIds}) => pageIds);

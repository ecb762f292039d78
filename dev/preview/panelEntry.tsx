/** The entry of `index.html`: the app in a phone-sized frame, beside its controls. */
import {mountPage} from './mountPage';
import {PreviewPage} from './panel/PreviewPage';
import './panel/panel.css';

mountPage(<PreviewPage />).catch(reportError);

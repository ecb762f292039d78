import {mountPage} from './mountPage';
mountPage(null);

/** Gradle and Xcode run this first, so a release build with no settings fails. */
import {getReleaseConfig} from './releaseConfig';

getReleaseConfig();

import {buildSync} from 'esbuild';
import {getBuildOptions} from '../buildOptions';

buildSync(getBuildOptions('deployment'));

import {Platform} from 'react-native';

export const setPlatform = (platformName: 'ios' | 'android'): void => {
  Object.assign(Platform, {OS: platformName});
};

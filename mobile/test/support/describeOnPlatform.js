import {Platform} from 'react-native';

/** Defines tests only under the Jest project for `platform`. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

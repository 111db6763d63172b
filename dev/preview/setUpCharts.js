import {Platform} from 'react-native';

// The renderer reports no version. Below 0.87, react-native-gifted-charts loads a native gradient
// module as soon as it is imported. The app's charts draw no gradient.
Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};

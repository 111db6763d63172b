import './setUpCharts';

import {AppRegistry} from 'react-native';

import {App} from '../../mobile/App';
import {loadFonts} from './loadFonts';
import {previewServices} from './previewServices';

await loadFonts();
AppRegistry.registerComponent('Otterlane', () => App);
AppRegistry.runApplication('Otterlane', {
  rootTag: document.getElementById('root'),
  initialProps: {services: previewServices},
});

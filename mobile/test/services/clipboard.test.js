import {nativeModules} from '../support/nativeModules';

import {clipboard} from '../../src/services/clipboard';

test('copies text', async () => {
  await clipboard.copyText('INV-2027-0001');

  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('INV-2027-0001');
});

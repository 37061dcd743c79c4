import { openSetting } from '../support/settingsActions';
import { createEditorStates, openExistingRecord } from './recordEditor';
import { createListStates } from './recordList';

const KEY_LIST = {
  namespace: 'keys',
  recordName: 'Family',
  openList: app => openSetting(app, 'keys.title'),
};
const PASSPHRASE = 'purple window garden';

export const KEY_STATES = [
  ...createListStates(KEY_LIST),
  ...createEditorStates(KEY_LIST, {
    'keys.labelField': 'Office',
    'keys.passphraseField': PASSPHRASE,
    'keys.repeatField': PASSPHRASE,
  }),
  {
    name: 'keys-editor-passphrase-change',
    async runSteps(app) {
      await openExistingRecord(app, KEY_LIST);
      await app.getField('keys.passphraseField').fill(PASSPHRASE);
      await app.getField('keys.repeatField').fill(PASSPHRASE);
      await app.tapButton('common.save');
      await app.overlay.expectHeading('keys.changeTitle');
    },
  },
];

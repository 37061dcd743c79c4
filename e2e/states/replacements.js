import { openSetting } from '../support/settingsActions';
import { createEditorStates } from './recordEditor';
import { createListStates } from './recordList';

const REPLACEMENT_LIST = {
  namespace: 'replacements',
  recordName: 'my address',
  openList: app => openSetting(app, 'replacements.title'),
};

export const REPLACEMENT_STATES = [
  ...createListStates(REPLACEMENT_LIST),
  ...createEditorStates(REPLACEMENT_LIST, {
    'replacements.spokenField': 'opening hours',
    'replacements.replacementField': 'Monday to Friday, 9 to 6',
  }),
];

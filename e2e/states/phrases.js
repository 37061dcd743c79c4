import { expect } from '@playwright/test';
import { createEditorStates, openExistingRecord } from './recordEditor';
import { createListStates } from './recordList';

const PHRASE_LIST = {
  namespace: 'phrases',
  recordName: 'Running late',
  openList: app => app.openTab('phrases.title'),
};

export const PHRASE_STATES = [
  ...createListStates(PHRASE_LIST),
  {
    name: 'phrases-no-search-result',
    async runSteps(app) {
      await PHRASE_LIST.openList(app);
      await app.getField('phrases.search').fill('birthday');
      await app.expectText('search.noResultTitle');
    },
  },
  ...createEditorStates(PHRASE_LIST, {
    'phrases.titleField': 'Pickup',
    'phrases.bodyField': 'I will pick you up at **',
  }),
  {
    name: 'phrases-editor-keyboard',
    async runSteps(app) {
      await openExistingRecord(app, PHRASE_LIST);
      const bodyField = app.getField('phrases.bodyField');
      await app.openKeyboard(bodyField);
      await expect(bodyField).toBeInViewport();
      await expect(app.getButton('common.save')).toBeInViewport({ ratio: 1 });
    },
  },
];

import { expect } from '@playwright/test';
import { requestSendWithLocation } from '../support/composeActions';
import {
  failStorageReads,
  suspendStorageReads,
} from '../support/storageSetups';

export const LAUNCH_STATES = [
  {
    // The settings decide the theme, so nothing is drawn before they load.
    name: 'launch-loading',
    setup: suspendStorageReads,
    runSteps: app => expect(app.page.locator('#root')).toHaveText(''),
  },
  {
    name: 'launch-storage-error',
    setup: failStorageReads,
    runSteps: app => app.expectText('storage.readFailedTitle'),
  },
  {
    name: 'launch-crash',
    // A fix without coordinates makes the location dialog throw in render.
    setup: ({ location }) => {
      location.getFix = async () => ({});
    },
    async runSteps(app) {
      await requestSendWithLocation(app);
      await app.expectText('crash.title');
    },
  },
];

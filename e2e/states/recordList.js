import { expect } from '@playwright/test';
import {
  addUnreadableRecords,
  failStorageReads,
} from '../support/storageSetups';

/**
 * The states that the Phrases, Replacements and Keys lists share. `namespace` is
 * the list's translation group, and `recordName` names one of its sample records.
 */
export function createListStates({ namespace, recordName, openList }) {
  const getMenuButton = app =>
    app.getButton('records.menu', { name: recordName });
  // These states look alike in the three lists, so Phrases represents them.
  const isRepresentative = namespace === 'phrases';

  return [
    {
      name: `${namespace}-empty`,
      isMain: isRepresentative,
      parameters: { dataset: 'empty' },
      async runSteps(app) {
        await openList(app);
        await app.expectText(`${namespace}.emptyTitle`);
      },
    },
    {
      name: `${namespace}-list`,
      isMain: true,
      async runSteps(app) {
        await openList(app);
        await expect(getMenuButton(app)).toBeVisible();
      },
    },
    {
      name: `${namespace}-read-error`,
      setup: failStorageReads,
      async runSteps(app) {
        await openList(app);
        await app.expectHeading(`${namespace}.title`);
        await app.expectText('storage.readFailedTitle');
      },
    },
    {
      name: `${namespace}-unreadable-record`,
      setup: addUnreadableRecords,
      async runSteps(app) {
        await openList(app);
        await app.expectText('storage.unreadableTitle', { count: 1 });
      },
    },
    {
      name: `${namespace}-swiped`,
      isMain: isRepresentative,
      async runSteps(app) {
        await openList(app);
        await app.swipeRow(app.getLiteralText(recordName));
        await expect(app.getButton('common.delete')).toBeInViewport();
      },
    },
    {
      name: `${namespace}-row-menu`,
      isMain: isRepresentative,
      async runSteps(app) {
        await openList(app);
        await getMenuButton(app).tap();
        await expect(app.overlay.getButton('common.edit')).toBeVisible();
      },
    },
    {
      name: `${namespace}-delete-confirmation`,
      isMain: isRepresentative,
      async runSteps(app) {
        await openList(app);
        await getMenuButton(app).tap();
        await app.overlay.tapButton('common.delete');
        await app.overlay.expectText(`${namespace}.deleteBody`);
      },
    },
  ];
}

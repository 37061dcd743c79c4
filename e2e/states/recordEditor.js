export async function openExistingRecord(app, { recordName, openList }) {
  await openList(app);
  await app.tapButton('records.menu', { name: recordName });
  await app.overlay.tapButton('common.edit');
  await app.waitForOverlayToClose();
}

/**
 * The states that the three record editors share. `list` is the argument of
 * createListStates, and `validValues` maps each field's label key to a value.
 */
export function createEditorStates(list, validValues) {
  const { namespace, openList } = list;

  async function openNewRecord(app) {
    await openList(app);
    await app.tapButton(`${namespace}.add`);
  }

  async function fillNewRecord(app) {
    await openNewRecord(app);
    for (const [labelKey, value] of Object.entries(validValues)) {
      await app.getField(labelKey).fill(value);
    }
  }

  return [
    {
      name: `${namespace}-editor-new`,
      async runSteps(app) {
        await openNewRecord(app);
        await app.expectHeading(`${namespace}.newTitle`);
      },
    },
    {
      name: `${namespace}-editor-editing`,
      isMain: true,
      async runSteps(app) {
        await openExistingRecord(app, list);
        await app.expectHeading(`${namespace}.editTitle`);
      },
    },
    {
      name: `${namespace}-editor-invalid`,
      async runSteps(app) {
        await openNewRecord(app);
        await app.tapButton('common.save');
        await app.expectText('validation.required');
      },
    },
    {
      name: `${namespace}-editor-save-failed`,
      async runSteps(app) {
        await fillNewRecord(app);
        await app.configureFake('storage', { failsWrites: true });
        await app.tapButton('common.save');
        await app.expectText('storage.writeFailed');
      },
    },
    {
      name: `${namespace}-editor-unsaved-changes`,
      async runSteps(app) {
        await fillNewRecord(app);
        await app.tapButton('common.back');
        await app.overlay.expectHeading('records.discardTitle');
      },
    },
  ];
}

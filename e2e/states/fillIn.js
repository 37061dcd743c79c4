import { expect } from '@playwright/test';
import { tapSend } from '../support/composeActions';

async function openFillIn(app, template = 'Hi **, your order ** is ready') {
  await app.messageInput.fill(template);
  await tapSend(app);
}

function getFields(app) {
  return app.overlay.root.getByRole('textbox');
}

function getFirstMicrophone(app) {
  return app.overlay.getButton('dictation.start').first();
}

export const FILL_IN_STATES = [
  {
    name: 'fill-in-empty',
    async runSteps(app) {
      await openFillIn(app);
      await expect(app.overlay.getButton('fillIn.continue')).toBeDisabled();
    },
  },
  {
    name: 'fill-in-partly-filled',
    isMain: true,
    async runSteps(app) {
      await openFillIn(app);
      await app.dictateText('Marta', getFirstMicrophone(app));
      await expect(getFields(app).first()).toHaveValue('Marta');
    },
  },
  {
    name: 'fill-in-listening',
    async runSteps(app) {
      await openFillIn(app);
      await app.startDictation(getFirstMicrophone(app));
      await app.emitPartialResult('Marta');
      await app.overlay.expectLiteralText('Marta');
    },
  },
  {
    name: 'fill-in-many-fields',
    async runSteps(app) {
      await openFillIn(
        app,
        'Hi **, order ** of ** boxes leaves ** on ** at ** and costs ** in total',
      );
      await expect(getFields(app)).toHaveCount(7);
    },
  },
];

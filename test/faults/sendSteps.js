import { MAX_OUTGOING_LENGTH } from '../../src/domain/limits';
import { COMPOSING } from './editSteps';
import {
  ENDINGS,
  PASSPHRASE_BY_KEY_ID,
  completeHandoff,
  createWord,
} from './model';

const KEY_IDS = Object.keys(PASSPHRASE_BY_KEY_ID);
// An overlay's button can receive the second tap of a double tap in any of these.
const SEND_STATUSES = ['filling', 'confirmingLocation', 'sending'];

/** The screens answer a failed write with a toast, which changes no draft. */
function ignoreWriteFailure() {}

function fillPlaceholders(model, app, valueLength) {
  const placeholderValues = model.content.words
    .filter(word => word === '**')
    .map(() => createWord(model).padEnd(valueLength, 'x'));
  model.content = { ...model.content, placeholderValues };
  app.dispatch({ type: 'placeholderValuesChanged', placeholderValues });
}

function settleCall(model, { pendingCalls }, index, isFailure) {
  const [call] = pendingCalls.splice(index % pendingCalls.length, 1);
  if (call.methodName === 'send' && !isFailure) {
    completeHandoff(model);
  }
  call.settle(isFailure);
}

const SETTLEMENT_STEP = {
  values: [0, 1, 2, 3, 4, 5],
  isPossible: (model, app) => app.pendingCalls.length > 0,
};

export const SEND_STEPS = {
  selectKey: {
    weight: 3,
    statuses: COMPOSING,
    values: [null, ...KEY_IDS],
    run(model, app, keyId) {
      model.keyId = keyId;
      app.dispatch({ type: 'keySelected', keyId });
    },
  },
  deleteKey: {
    // The first key remains, so that long sequences still encrypt.
    values: KEY_IDS.slice(1),
    isPossible: (model, app, keyId) => Boolean(app.keyStore.findRecord(keyId)),
    run(model, app, keyId) {
      app.keyStore.deleteRecord(keyId).catch(ignoreWriteFailure);
    },
  },
  setLocationEnabled: {
    values: [false, true],
    isPossible: (model, app) => COMPOSING.includes(app.getDraft().status),
    run(model, app, locationEnabled) {
      app.settingsStore
        .updateSettings({ locationEnabled })
        .catch(ignoreWriteFailure);
    },
  },
  setLocationChip: {
    weight: 6,
    statuses: COMPOSING,
    values: [true, true, true, false],
    isPossible: (model, app) =>
      app.settingsStore.getState().values.locationEnabled,
    run(model, app, attachLocation) {
      app.dispatch({ type: 'locationToggled', attachLocation });
    },
  },
  // Also while the buttons are disabled: the stores must not rely on the view.
  tapSend: {
    weight: 10,
    statuses: [...COMPOSING, ...SEND_STATUSES],
    values: ENDINGS,
    run(model, app, ending) {
      if (app.getDraft().status === 'editing') {
        model.send = { ending, requestedFix: null, confirmedFix: null };
      }
      app.sendSequence.requestSend(ending);
    },
  },
  fillPlaceholders: {
    weight: 12,
    statuses: ['filling'],
    values: [4, 8, 16, MAX_OUTGOING_LENGTH],
    run: fillPlaceholders,
  },
  tapContinue: {
    weight: 8,
    statuses: SEND_STATUSES,
    run(model, app) {
      app.sendSequence.completeFilling(model.content.placeholderValues);
    },
  },
  tapRetryLocation: {
    weight: 2,
    statuses: SEND_STATUSES,
    run(model, app) {
      app.sendSequence.retryLocation();
    },
  },
  tapSendWithLocation: {
    weight: 12,
    statuses: ['confirmingLocation'],
    isPossible: (model, app) => app.getDraft().location.status === 'confirm',
    run(model, app) {
      model.send.confirmedFix = model.send.requestedFix;
      app.sendSequence.sendWithLocation();
    },
  },
  tapSendWithout: {
    weight: 2,
    statuses: SEND_STATUSES,
    run(model, app) {
      app.sendSequence.sendWithoutLocation();
    },
  },
  tapCancel: {
    weight: 5,
    statuses: SEND_STATUSES,
    run(model, app) {
      if (app.getDraft().status !== 'sending') {
        model.send = null;
      }
      app.sendSequence.cancelSend();
    },
  },
  resolveCall: {
    ...SETTLEMENT_STEP,
    weight: 24,
    run: (model, app, index) => settleCall(model, app, index, false),
  },
  failCall: {
    ...SETTLEMENT_STEP,
    weight: 3,
    run: (model, app, index) => settleCall(model, app, index, true),
  },
};

// To explore further: FAULT_SEED=7 FAULT_RUN_COUNT=1000 npx jest test/faults
import fc from 'fast-check';
import { createCommandsArbitrary, runCommands } from './commands';
import {
  assertDraftNotStuck,
  assertIntendedHandoff,
  assertLocationAllowed,
  assertMicrophoneReleased,
  assertNoLostText,
} from './invariants';
import { launchStores } from './launchStores';
import { PASSPHRASE_BY_KEY_ID, closeMicrophone, createModel } from './model';
import { deferServiceCalls } from './pendingCalls';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 100);
const MIN_DEEP_STATE_COUNT = 5;

const deepStateCounts = {
  plainHandoff: 0,
  encryptedHandoff: 0,
  locationHandoff: 0,
  lateFix: 0,
  unreadableKey: 0,
};

async function verifyStep(model, app) {
  for (const text of app.uncheckedHandoffs.splice(0)) {
    await assertIntendedHandoff(model, text);
    deepStateCounts[model.keyId ? 'encryptedHandoff' : 'plainHandoff'] += 1;
    deepStateCounts.locationHandoff += model.send.confirmedFix ? 1 : 0;
    model.send = null;
  }
  const { status, isKeyUnreadable } = app.getDraft();
  if (model.send && status === 'editing') {
    // The send was refused or has failed, so a handoff needs a new tap.
    deepStateCounts.unreadableKey += isKeyUnreadable ? 1 : 0;
    model.send = null;
  }
  if (!app.services.speech.isListening) {
    closeMicrophone(model);
  }
  assertMicrophoneReleased(model, app);
  assertNoLostText(model, app);
  assertLocationAllowed(model, app);
  assertDraftNotStuck(app);
}

async function verifySequence(keepListening, commands) {
  const model = createModel({ keepListening });
  const app = await launchStores({
    settings: { keepListening, locationEnabled: true },
    keys: Object.entries(PASSPHRASE_BY_KEY_ID).map(([label, passphrase]) => ({
      label,
      passphrase,
    })),
  });
  const uncheckedHandoffs = [];
  const pendingCalls = deferServiceCalls(app.services, {
    onHandoff: text => uncheckedHandoffs.push(text),
    onFixRequest(fix) {
      model.send.requestedFix = fix;
    },
    onFix(fix) {
      deepStateCounts.lateFix += fix === model.send?.requestedFix ? 0 : 1;
    },
  });
  try {
    await runCommands(commands, model, {
      ...app,
      pendingCalls,
      uncheckedHandoffs,
    });
  } finally {
    await app.unmountAsync();
    jest.clearAllTimers();
  }
}

test('no order of taps, events and failures loses or leaks a message', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      createCommandsArbitrary(verifyStep),
      verifySequence,
    ),
    { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true },
  );

  // The property would hold vacuously if the sequences stayed shallow.
  const rareStates = Object.entries(deepStateCounts).filter(
    ([, count]) => count < MIN_DEEP_STATE_COUNT,
  );
  expect(rareStates).toEqual([]);
});

import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { DICTATION_STEPS } from './dictationSteps';
import { EDIT_STEPS } from './editSteps';
import { SEND_STEPS } from './sendSteps';

const MAX_COMMAND_COUNT = 400;

/**
 * A step is one action of the user or one event of a service:
 * - `run(model, app, value)` applies it to both the model and the app.
 * - `weight` is its relative frequency.
 * - `values` are its possible arguments; a repeated one is more frequent.
 * - `statuses` limits it to the Compose tab with the draft in one of them.
 * - `isPossible(model, app, value)` is any further precondition.
 */
const STEPS = { ...EDIT_STEPS, ...DICTATION_STEPS, ...SEND_STEPS };

function createCommand(name, value, afterStep) {
  const { statuses, isPossible = () => true, run } = STEPS[name];
  const isReachable = (model, app) =>
    !statuses ||
    (model.tabName === 'Compose' && statuses.includes(app.getDraft().status));

  return {
    check: ({ model, app }) =>
      isReachable(model, app) && isPossible(model, app, value),
    async run({ model, app }) {
      await act(async () => run(model, app, value));
      await afterStep(model, app);
    },
    toString: () => `${name}(${JSON.stringify(value) ?? ''})`,
  };
}

/** Generates step sequences that call `afterStep(model, app)` after each step. */
export function createCommandsArbitrary(afterStep) {
  const weightedCommands = Object.entries(STEPS).map(
    ([name, { weight = 1, values = [undefined] }]) => ({
      weight,
      arbitrary: fc
        .constantFrom(...values)
        .map(value => createCommand(name, value, afterStep)),
    }),
  );
  return fc.commands([fc.noBias(fc.oneof(...weightedCommands))], {
    maxCommands: MAX_COMMAND_COUNT,
    size: 'max',
  });
}

export function runCommands(commands, model, app) {
  // fast-check passes only its `model` to check(), which also reads the app.
  return fc.asyncModelRun(() => ({ model: { model, app } }), commands);
}

import { COMPOSE_STATES } from './compose';
import { DECRYPT_STATES } from './decrypt';
import { FILL_IN_STATES } from './fillIn';
import { FIX_WORDS_STATES } from './fixWords';
import { KEY_STATES } from './keys';
import { LAUNCH_STATES } from './launch';
import { LOCATION_STATES } from './location';
import { PHRASE_STATES } from './phrases';
import { REPLACEMENT_STATES } from './replacements';
import { SETTINGS_STATES } from './settings';

/**
 * Every state of the interface, for the screenshots and the accessibility and
 * layout checks. A state has:
 * - `name`: the test title and the screenshot's file name
 * - `runSteps(app)`: reaches the state and asserts something particular to it
 * - `parameters`, `setup` (optional): see AppDriver.launch
 * - `isMain` (optional): represents its screen, sheet or dialog in every variant
 */
export const ALL_STATES = [
  ...LAUNCH_STATES,
  ...COMPOSE_STATES,
  ...FIX_WORDS_STATES,
  ...FILL_IN_STATES,
  ...LOCATION_STATES,
  ...PHRASE_STATES,
  ...REPLACEMENT_STATES,
  ...KEY_STATES,
  ...DECRYPT_STATES,
  ...SETTINGS_STATES,
];

export const MAIN_STATES = ALL_STATES.filter(state => state.isMain);

import { Platform } from 'react-native';

/** From granted permissions to the recognizer's start event. */
export const START_TIMEOUT_MS = 5000;

// iOS has no silence detection, so the next two timeouts stop its recognitions.
// Android stops by itself; its values only bound an unresponsive service.

/** From the start event to the first partial result. */
export const NO_SPEECH_TIMEOUT_MS = Platform.OS === 'ios' ? 8000 : 60_000;

/** From the last change of the partial result. */
export const SILENCE_TIMEOUT_MS = Platform.OS === 'ios' ? 2500 : 5000;

/** From `stop()` to the final result. */
export const FINAL_RESULT_TIMEOUT_MS = 3000;

/** From a transient error to the next native start. */
export const RETRY_DELAY_MS = 300;

export const LOCALE_QUERY_TIMEOUT_MS = 5000;

const LOCATION_ERROR_CODES = ['denied', 'timeout', 'unavailable'];

/**
 * Makes the asynchronous methods of `services` wait. Returns the live list of
 * unsettled calls, each `{ methodName, settle(isFailure) }`.
 */
export function deferServiceCalls(
  services,
  { onFixRequest, onFix, onHandoff },
) {
  const { speech, location, messenger, crypto, secrets, storage } = services;
  const pendingCalls = [];

  /** Resolves to the `isFailure` that the call is settled with. */
  function waitForSettlement(methodName) {
    return new Promise(settle => pendingCalls.push({ methodName, settle }));
  }

  function deferMethod(service, methodName) {
    const method = service[methodName];
    service[methodName] = async (...parameters) => {
      if (await waitForSettlement(methodName)) {
        throw new Error(`Injected failure of ${methodName}`);
      }
      return method(...parameters);
    };
  }

  deferMethod(crypto, 'deriveKey');
  deferMethod(secrets, 'getPassphrase');
  deferMethod(secrets, 'removePassphrase');
  deferMethod(storage, 'setItem');
  deferMethod(storage, 'removeItem');
  deferMethod(messenger, 'send');

  const { send } = messenger;
  messenger.send = text => {
    onHandoff(text);
    return send(text);
  };

  // Like their adapters, isInstalled and start never reject.
  messenger.isInstalled = async () => !(await waitForSettlement('isInstalled'));

  const { start } = speech;
  speech.start = async locale => {
    start(locale);
    await waitForSettlement('start');
  };

  // The latitude identifies the request that a fix answers.
  location.getFix = async () => {
    const requestNumber = ++location.requestCount;
    const fix = { latitude: requestNumber, longitude: 0, accuracyM: 10 };
    onFixRequest(fix);
    if (await waitForSettlement('getFix')) {
      throw Object.assign(new Error('Injected failure of getFix'), {
        code: LOCATION_ERROR_CODES[requestNumber % LOCATION_ERROR_CODES.length],
      });
    }
    onFix(fix);
    return fix;
  };

  return pendingCalls;
}

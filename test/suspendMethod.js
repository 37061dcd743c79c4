import { act } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Holds each call of `service[methodName]` until the returned function runs. */
export function suspendMethod(service, methodName) {
  const method = service[methodName];
  let resolveSuspension;
  const suspension = new Promise(resolve => {
    resolveSuspension = resolve;
  });
  const results = [];
  service[methodName] = (...parameters) => {
    results.push(suspension.then(() => method(...parameters)));
    return results.at(-1);
  };

  return async function resumeMethod() {
    resolveSuspension();
    await act(() => Promise.allSettled(results));
    await advanceTime();
  };
}

import { requestSendWithLocation } from '../support/composeActions';

const LOCATION_RESULTS_BY_STATUS = {
  locating: 'pending',
  confirm: 'fix',
  denied: 'denied',
  timeout: 'timeout',
  unavailable: 'unavailable',
};

export const LOCATION_STATES = Object.entries(LOCATION_RESULTS_BY_STATUS).map(
  ([status, result]) => ({
    name: `location-${status}`,
    isMain: status === 'confirm',
    async runSteps(app) {
      await app.configureFake('location', { result });
      await requestSendWithLocation(app);
      await app.overlay.expectHeading(`location.${status}.title`);
    },
  }),
);

import { bundledGridIntensityProvider } from '../../src/grid/gridIntensityProviders';
import { createObservable } from './emitter';

const DELAYS_MILLIS = { answer: 600, error: 600, timeout: 20000 };

/** A networked GridIntensityProvider that answers with the bundled figures. */
export function createFakeGridIntensityProvider() {
  /** 'answer', 'error' or 'timeout'. */
  const behavior = createObservable('answer');

  return {
    behavior,
    requiresNetwork: true,
    async getIntensity(zone) {
      await new Promise(resolve =>
        setTimeout(resolve, DELAYS_MILLIS[behavior.getValue()]),
      );
      if (behavior.getValue() === 'error') {
        throw new Error(`Simulated grid lookup failure for zone "${zone}"`);
      }
      return bundledGridIntensityProvider.getIntensity(zone);
    },
  };
}

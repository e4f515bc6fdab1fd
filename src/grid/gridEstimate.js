const LOOKUP_TIMEOUT_MILLIS = 8000;

export async function needsConnection({ gridIntensityProvider, connectivity }) {
  return gridIntensityProvider.requiresNetwork && connectivity.isOffline();
}

async function lookUpIntensity(zone, services, signal) {
  if (await needsConnection(services)) {
    return { status: 'offline' };
  }
  const intensity = await services.gridIntensityProvider.getIntensity(
    zone,
    signal,
  );
  return { status: 'ready', intensity };
}

/** Resolves to `{ status: 'ready', intensity }`, or to the status 'offline' or 'failed'. */
export async function estimateGridIntensity(zone, services) {
  const abortController = new AbortController();
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(
      () => resolve({ status: 'failed' }),
      LOOKUP_TIMEOUT_MILLIS,
    );
  });

  try {
    return await Promise.race([
      lookUpIntensity(zone, services, abortController.signal),
      timeout,
    ]);
  } catch {
    return { status: 'failed' };
  } finally {
    clearTimeout(timeoutId);
    abortController.abort();
  }
}

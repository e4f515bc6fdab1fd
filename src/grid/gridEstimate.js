const LOOKUP_TIMEOUT_MILLIS = 8000;

/** Resolves to `{ status: 'ready', intensity }`, or to the status 'offline' or 'failed'. */
export async function estimateGridIntensity(
  zone,
  { gridIntensityProvider, connectivity },
) {
  const abortController = new AbortController();
  let timeoutId;

  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(
      () => resolve({ status: 'failed' }),
      LOOKUP_TIMEOUT_MILLIS,
    );
  });

  async function lookUpIntensity() {
    if (
      gridIntensityProvider.requiresNetwork &&
      (await connectivity.isOffline())
    ) {
      return { status: 'offline' };
    }
    const intensity = await gridIntensityProvider.getIntensity(
      zone,
      abortController.signal,
    );
    return { status: 'ready', intensity };
  }

  try {
    return await Promise.race([lookUpIntensity(), timeout]);
  } catch {
    return { status: 'failed' };
  } finally {
    clearTimeout(timeoutId);
    abortController.abort();
  }
}

const MAX_FIX_AGE_MS = 60_000;

const PERMISSIONS_BY_STATE = {
  granted: { status: 'granted', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: false },
  prompt: { status: 'undetermined', canAskAgain: true },
};

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSIONS_BY_STATE[state];
}

/** A browser prompts only when a position is requested. Any error but PERMISSION_DENIED follows a granted prompt. */
function requestPermission() {
  const { granted, denied } = PERMISSIONS_BY_STATE;
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(granted),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? denied : granted),
      { maximumAge: Infinity, timeout: 1_000 },
    );
  });
}

function watchPosition({ isHighAccuracy }, onPosition, onError) {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
    (error) => onError(new Error(`watchPosition failed with code=${error.code}: ${error.message}`)),
    // A desktop rarely produces a new fix, so a watch also takes a recent cached one.
    { enableHighAccuracy: isHighAccuracy, maximumAge: isHighAccuracy ? 0 : MAX_FIX_AGE_MS },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

export const browserLocation = { getPermission, requestPermission, watchPosition };

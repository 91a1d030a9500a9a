/** Makes the fake server answer route with responseBody. Returns an array that collects the request bodies. */
export function stubSuccess(server, route, responseBody) {
  const requestBodies = [];
  server.stubRoute(route, ({ body }) => {
    requestBodies.push(body);
    return { status: 200, body: responseBody };
  });
  return requestBodies;
}

export function stubError(server, route, status, code) {
  server.stubRoute(route, () => ({ status, body: { code, message: `stubbed error of route=${route}` } }));
}

/** Returns the answer of a route that signs the user of renderApp in. */
export function buildLoginResponse({ server, membership }) {
  const { token, refreshToken } = server.createCredentials(membership);
  return { token, refreshToken, memberships: [membership] };
}

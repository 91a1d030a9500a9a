/** The calls that need no token. A call that signs in resolves to a login: `{ email, token, refreshToken, memberships }`. */
export function createAuthApi({ request }) {
  return {
    async logIn({ email, password }) {
      return { email, ...(await request({ method: 'post', url: '/auth/login', data: { email, password } })) };
    },

    logOut: (refreshToken) => request({ method: 'post', url: '/auth/logout', data: { refreshToken } }),
  };
}

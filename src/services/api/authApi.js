import { createAccountRequest } from './accountErrors';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The calls that need no token. A call that signs in resolves to a login: `{ email, token, refreshToken, memberships }`. */
export function createAuthApi(apiClient) {
  const request = createAccountRequest(apiClient);

  function postJson(url, data) {
    return request({ method: 'post', url, data });
  }

  async function fetchLogin(url, data) {
    return { email: data.email, ...(await postJson(url, data)) };
  }

  return {
    /** @param {Schemas['LoginRequest']} body */
    logIn: (body) => fetchLogin('/auth/login', body),
    logOut: (refreshToken) => postJson('/auth/logout', { refreshToken }),

    /** @param {Schemas['CodeRequest']} body */
    requestResetCode: (body) => postJson('/password/reset-code', body),
    /** @param {Schemas['PasswordReset']} body */
    resetPassword: (body) => postJson('/password/reset', body),

    /** @type {(body: Schemas['CodeSubmission']) => Promise<Schemas['VerifiedInvitation']>} */
    verifyInvitation: (body) => postJson('/invitations/verify', body),
    /** @param {Schemas['InvitationAcceptance']} body */
    acceptInvitation: (body) => fetchLogin('/invitations/accept', body),

    /** @returns {Promise<Schemas['RegistrationStatus']>} */
    getRegistrationStatus: () => request({ method: 'get', url: '/registration' }),
    /** @param {Schemas['CodeRequest']} body */
    requestRegistrationCode: (body) => postJson('/registration/code', body),
    /** @type {(body: Schemas['CodeSubmission']) => Promise<Schemas['VerifiedEmail']>} */
    verifyRegistrationCode: (body) => postJson('/registration/verify', body),
    /** @param {Schemas['Registration']} body */
    registerCompany: (body) => fetchLogin('/registration', body),
  };
}

import { createAccountRequest } from './accountErrors';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The account calls of a signed-in user. They bypass the sync queue, so they need a connection. */
export function createAccountApi(apiClient) {
  const request = createAccountRequest(apiClient);

  return {
    /** @param {Schemas['PasswordChange']} data */
    changePassword: (data) => request({ method: 'post', url: '/password/change', data }),

    /** @returns {Promise<Schemas['PendingInvitation'][]>} */
    listInvitations: () => request({ method: 'get', url: '/invitations' }),
    /** @param {Schemas['NewInvitation']} data */
    createInvitation: (data) => request({ method: 'post', url: '/invitations', data }),
    revokeInvitation: (invitationId) => request({ method: 'delete', url: `/invitations/${invitationId}` }),

    /** @returns {Promise<Schemas['MemberAccount'][]>} */
    listMemberAccounts: () => request({ method: 'get', url: '/members' }),
    /** @param {Schemas['MemberUpdate']} data */
    updateMember: (membershipId, data) => request({ method: 'patch', url: `/members/${membershipId}`, data }),
    removeMember: (membershipId) => request({ method: 'delete', url: `/members/${membershipId}` }),
  };
}

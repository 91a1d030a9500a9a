const PASSWORD = 'fake server password';

/** The accounts of the fake sync server: one per membership. */
export function createFakeSyncAccounts({ company, memberships }) {
  const membershipsByToken = new Map();
  const membershipsByRefreshToken = new Map();
  let tokenCount = 0;

  function issueToken(membershipsByKey, membership) {
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    membershipsByKey.set(token, membership);
    return token;
  }

  function getLogin(membership = memberships[0]) {
    return { email: `${membership.userId}@windrow.example`, password: PASSWORD };
  }

  function createCredentials(membership = memberships[0]) {
    return {
      token: issueToken(membershipsByToken, membership),
      refreshToken: issueToken(membershipsByRefreshToken, membership),
      companyId: company.id,
    };
  }

  /** Returns the body of a successful login, or null. */
  function logIn({ email, password }) {
    const membership = memberships.find((candidate) => getLogin(candidate).email === email.trim().toLowerCase());
    if (!membership || password !== PASSWORD) {
      return null;
    }
    const { token, refreshToken } = createCredentials(membership);
    return { token, refreshToken, memberships: [{ ...membership, companyName: company.name }] };
  }

  /** Returns the body of a successful refresh, or null. */
  function refresh({ refreshToken }) {
    const membership = membershipsByRefreshToken.get(refreshToken);
    return membership ? { token: issueToken(membershipsByToken, membership) } : null;
  }

  return {
    getLogin,
    createCredentials,
    logIn,
    refresh,
    logOut: ({ refreshToken }) => membershipsByRefreshToken.delete(refreshToken),
    findMembership: (token) => membershipsByToken.get(token),
    expireTokens: () => membershipsByToken.clear(),
    revokeRefreshTokens: () => membershipsByRefreshToken.clear(),
  };
}

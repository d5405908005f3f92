import {
  postChangePassword,
  postDeleteAccount,
  postLogin,
  postLogout,
  postRequestPasswordReset,
  postResetPassword,
  postSignup,
} from '../../services/api/authApi';
import { createHttpClient } from '../../services/api/httpClient';
import { fetchChangePage } from '../../services/api/syncApi';

import { CONTRACT_SERVERS, createClient, PASSWORD, signUpUser } from './contractServers';

const NEW_PASSWORD = 'open-water-750';

describe.each(CONTRACT_SERVERS)('accounts on $name', (server) => {
  const anonymous = createClient(server);

  async function requestReset() {
    const user = await signUpUser(server);
    const { email } = user.credentials;
    await postRequestPasswordReset(anonymous, { email });
    const code = await server.readResetCode(email);
    return { ...user, reset: { email, code, newPassword: NEW_PASSWORD } };
  }

  it('returns the user and the settings of sign-up at login', async () => {
    const { credentials, session } = await signUpUser(server);

    const response = await postLogin(anonymous, credentials);

    expect(response.user).toEqual(session.user);
    expect(response.settings).toMatchObject({
      language: 'ja',
      updatedAt: '1970-01-01T00:00:00.000Z',
    });
  });

  it('answers 409 to a second sign-up, whatever the case of the email', async () => {
    const { credentials } = await signUpUser(server);

    const request = postSignup(anonymous, {
      ...credentials,
      email: credentials.email.toUpperCase(),
    });

    await expect(request).rejects.toMatchObject({ status: 409 });
  });

  it('answers 401 to a login with an incorrect password', async () => {
    const { credentials } = await signUpUser(server);

    const request = postLogin(anonymous, { ...credentials, password: NEW_PASSWORD });

    await expect(request).rejects.toMatchObject({ status: 401 });
  });

  it('revokes only the token that logs out', async () => {
    const { credentials, http } = await signUpUser(server);
    const otherHttp = createClient(server, (await postLogin(anonymous, credentials)).token);

    await postLogout(http);

    await expect(fetchChangePage(http, null)).rejects.toMatchObject({ status: 401 });
    await expect(fetchChangePage(otherHttp, null)).resolves.toMatchObject({ hasMore: false });
  });

  it('revokes only the other tokens when the password changes', async () => {
    const { credentials, http } = await signUpUser(server);
    const otherHttp = createClient(server, (await postLogin(anonymous, credentials)).token);

    await postChangePassword(http, { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

    await expect(fetchChangePage(otherHttp, null)).rejects.toMatchObject({ status: 401 });
    await expect(fetchChangePage(http, null)).resolves.toMatchObject({ hasMore: false });
  });

  it('answers 403 to a password change with an incorrect current password', async () => {
    const { http } = await signUpUser(server);

    const request = postChangePassword(http, { currentPassword: 'x', newPassword: NEW_PASSWORD });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  it('accepts a reset request for an unknown email', async () => {
    const request = postRequestPasswordReset(anonymous, { email: 'unknown@example.com' });

    await expect(request).resolves.toBeUndefined();
  });

  it('replaces every token with a new one at a password reset', async () => {
    const { http, reset } = await requestReset();

    const { token } = await postResetPassword(anonymous, reset);

    await expect(fetchChangePage(http, null)).rejects.toMatchObject({ status: 401 });
    await expect(fetchChangePage(createClient(server, token), null)).resolves.toBeDefined();
  });

  it('answers 400 to a reset code that has been used', async () => {
    const { reset } = await requestReset();
    await postResetPassword(anonymous, reset);

    await expect(postResetPassword(anonymous, reset)).rejects.toMatchObject({ status: 400 });
  });

  it('answers 401 to a login after the account is deleted', async () => {
    const { credentials, http } = await signUpUser(server);

    await postDeleteAccount(http, { password: PASSWORD });

    await expect(postLogin(anonymous, credentials)).rejects.toMatchObject({ status: 401 });
  });

  it.each([
    ['invalid_token', 'a logout', postLogout],
    ['account_deleted', 'a deletion', (http) => postDeleteAccount(http, { password: PASSWORD })],
  ])('gives %s as the reason of a 401 after %s', async (expectedReason, _name, endSession) => {
    const { http, session } = await signUpUser(server);
    const onUnauthorized = jest.fn();
    const client = createHttpClient(server.connection, { token: session.token, onUnauthorized });
    await endSession(http);

    await expect(fetchChangePage(client, null)).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).toHaveBeenCalledWith(expectedReason);
  });

  it('answers 403 to a deletion with an incorrect password', async () => {
    const { http } = await signUpUser(server);

    await expect(postDeleteAccount(http, { password: 'x' })).rejects.toMatchObject({ status: 403 });
  });
});

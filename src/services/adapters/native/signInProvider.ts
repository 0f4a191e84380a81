import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';
import { getApiUrl } from '../../api/apiClient';
import { CodedError } from '../../api/errors';
import { exchangeAuthorizationCode } from '../../api/generated';
import type { SignInProvider } from '../signInProvider';

interface OAuthClient {
  clientId: string;
  redirectUri: string;
}

/** Runs the code flow with PKCE and state in the browser. Resolves to null when the user cancels. */
async function requestAuthorizationCode(client: OAuthClient) {
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new CodedError('sign_in_rejected');
  }
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier };
}

/** An iOS client has no secret, so the app exchanges the code itself. */
async function requestIosIdToken(): Promise<string | null> {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) throw new Error('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID was not set at build time');
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const grant = await requestAuthorizationCode(client);
  if (!grant) return null;
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: grant.code, extraParams: { code_verifier: grant.codeVerifier } },
    discovery,
  );
  if (!idToken) throw new CodedError('sign_in_rejected');
  return idToken;
}

/**
 * Google refuses custom schemes on Android. A web client returns through a verified App Link, and
 * the server adds that client's secret to the exchange.
 */
async function requestAndroidIdToken(): Promise<string | null> {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!clientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID was not set at build time');
  const client = { clientId, redirectUri: `${getApiUrl()}/auth/callback` };
  const grant = await requestAuthorizationCode(client);
  if (!grant) return null;
  const { data } = await exchangeAuthorizationCode({ body: grant });
  return data.idToken;
}

export const signInProvider: SignInProvider = {
  requestIdToken: () => (Platform.OS === 'ios' ? requestIosIdToken() : requestAndroidIdToken()),
};

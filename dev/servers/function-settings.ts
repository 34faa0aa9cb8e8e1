import { GATEWAY_PATH, GATEWAY_TOKEN } from '../inbox/inbox-api';
import { getFunctionUrl, getServerUrl, LOOPBACK_HOST, type LocalEnvironment } from '../environments';

export interface FunctionSettings {
  parameters: Record<string, string>;
  secrets: Record<string, string>;
}

/** The backend's settings for a local environment. `publicHost` is the host in links sent to customers. */
export function getFunctionSettings(environment: LocalEnvironment, publicHost = LOOPBACK_HOST): FunctionSettings {
  return {
    parameters: {
      MAIL_FROM: 'Chairday <hello@chairday.example>',
      GATEWAY_URL: getServerUrl(environment, 'inbox') + GATEWAY_PATH,
      PORTAL_URL: getFunctionUrl(environment, 'portal', publicHost),
      MEDIA_ENDPOINT: `${getServerUrl(environment, 'inbox')}/media`,
      MEDIA_PUBLIC_URL: `${getServerUrl(environment, 'inbox', publicHost)}/media`,
      MEDIA_ACCESS_KEY_ID: 'local',
    },
    // No secret may be empty: the emulator would ask Google Cloud Secret Manager for it.
    secrets: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${environment.ports.smtp}`,
      SIGN_IN_CODE_SECRET: 'local-sign-in-code-secret-0123456789abcdef',
      GATEWAY_TOKEN,
      MEDIA_SECRET_ACCESS_KEY: 'local-media-secret',
    },
  };
}

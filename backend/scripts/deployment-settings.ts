import { parseSettings } from '../src/platform/settings';

const REQUIRED_NAMES = ['MAIL_FROM', 'PORTAL_URL'] as const;
const MEDIA_NAMES = ['MEDIA_ENDPOINT', 'MEDIA_PUBLIC_URL', 'MEDIA_ACCESS_KEY_ID'] as const;
const ADDRESS_NAMES = ['PORTAL_URL', 'GATEWAY_URL', 'MEDIA_ENDPOINT', 'MEDIA_PUBLIC_URL'] as const;

/** Stricter than the functions themselves, which also run on a development machine. The Firebase CLI checks the secrets. */
export function assertDeploymentSettings(variables: Record<string, string | undefined>): void {
  const usesMedia = MEDIA_NAMES.some((name) => variables[name]);
  const missingNames = [...REQUIRED_NAMES, ...(usesMedia ? MEDIA_NAMES : [])].filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing deployment settings: ${missingNames.join(', ')}. See backend/.env.example.`);
  }
  for (const name of ADDRESS_NAMES) {
    const address = variables[name];
    if (address && !address.startsWith('https://')) {
      throw new Error(`${name} must be an https address, received ${address}`);
    }
  }
  parseSettings(variables);
}

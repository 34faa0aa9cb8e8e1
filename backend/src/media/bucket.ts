import { AwsClient } from 'aws4fetch';
import { getRequiredSetting, type Settings } from '../platform/settings';

const UPLOAD_URL_LIFETIME_S = 900;
const REQUEST_TIMEOUT_MS = 15_000;

/** An S3-compatible bucket. */
export interface Bucket {
  /** The type and length are part of the signature, so the store refuses any other. */
  createUploadUrl: (key: string, contentType: string, byteCount: number) => Promise<string>;
  /** At most one page of keys. */
  listKeys: (prefix: string) => Promise<string[]>;
  deleteObject: (key: string) => Promise<void>;
}

/** Null when the operator has configured no store. */
export function openBucket(settings: Settings): Bucket | null {
  if (settings.MEDIA_ENDPOINT === undefined) return null;
  const endpoint = settings.MEDIA_ENDPOINT.replace(/\/+$/, '');
  const client = new AwsClient({
    service: 's3',
    region: settings.MEDIA_REGION ?? 'us-east-1',
    accessKeyId: getRequiredSetting(settings, 'MEDIA_ACCESS_KEY_ID'),
    secretAccessKey: getRequiredSetting(settings, 'MEDIA_SECRET_ACCESS_KEY'),
    retries: 2,
  });

  async function sendRequest(method: string, url: string): Promise<string> {
    const response = await client.fetch(url, { method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`The media store answered ${method} with status ${response.status}`);
    return response.text();
  }

  return {
    async createUploadUrl(key, contentType, byteCount) {
      const request = await client.sign(`${endpoint}/${key}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_S}`, {
        method: 'PUT',
        headers: { 'content-type': contentType, 'content-length': String(byteCount) },
        aws: { signQuery: true, allHeaders: true },
      });
      return request.url;
    },
    async listKeys(prefix) {
      const listing = await sendRequest('GET', `${endpoint}?list-type=2&prefix=${encodeURIComponent(prefix)}`);
      // Keys consist of ids and extensions, so none contains an XML escape.
      return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
    },
    async deleteObject(key) {
      await sendRequest('DELETE', `${endpoint}/${key}`);
    },
  };
}

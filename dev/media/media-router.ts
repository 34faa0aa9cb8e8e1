import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_FORMATS } from '@chairday/domain';
import express, { type Router } from 'express';
import { z } from 'zod';
import { CACHE_DIRECTORY } from '../paths';

export const MEDIA_PATH = '/media';

const MEDIA_DIRECTORY = path.join(CACHE_DIRECTORY, 'media');
const KEY_ROUTE = /^\/shops\/[\w-]+\/[\w-]+\.(?:jpg|mp4)$/;
const listQuerySchema = z.object({ prefix: z.string().regex(/^shops\/[\w-]+\/$/) });

/** The few S3 requests that the backend and `FakeMediaStore` send, served from a directory. It checks no signature. */
export function createMediaRouter(): Router {
  const router = express.Router();
  router.use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': 'PUT',
      'Access-Control-Allow-Headers': 'content-type',
    });
    if (request.method === 'OPTIONS') response.sendStatus(204);
    else next();
  });

  router.get('/', async (request, response) => {
    const { prefix } = listQuerySchema.parse(request.query);
    const directory = path.join(MEDIA_DIRECTORY, prefix);
    const fileNames = existsSync(directory) ? await readdir(directory) : [];
    const contents = fileNames.map((fileName) => `<Contents><Key>${prefix}${fileName}</Key></Contents>`);
    response.type('xml').send(`<ListBucketResult>${contents.join('')}</ListBucketResult>`);
  });
  router.put(
    KEY_ROUTE,
    express.raw({ type: () => true, limit: MEDIA_FORMATS.video.maxByteCount }),
    async (request, response) => {
      const filePath = path.join(MEDIA_DIRECTORY, request.path);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, z.instanceof(Buffer).parse(request.body));
      response.sendStatus(200);
    },
  );
  router.delete(KEY_ROUTE, async (request, response) => {
    await rm(path.join(MEDIA_DIRECTORY, request.path), { force: true });
    response.sendStatus(204);
  });
  router.use(express.static(MEDIA_DIRECTORY));
  return router;
}

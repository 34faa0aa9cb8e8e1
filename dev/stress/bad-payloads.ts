import { createLiveBookableShop } from '@chairday/backend/test/support';
import { refusalDetailsSchema } from '@chairday/domain';
import { z } from 'zod';
import type { OperationSample } from '../harness/operation-sample';
import { sendPortalRequest } from '../harness/portal-requests';
import type { Report } from '../harness/report';
import { runConcurrently } from '../harness/run-concurrently';
import { OPERATION_SAMPLES, PORTAL_SAMPLES } from '../harness/samples';
import type { PortalSample } from '../harness/samples/portal-samples';
import { listMutations } from './mutations';

/** `unchanged` covers a refusal and a page that only reads. */
type Outcome = 'stored' | 'unchanged' | { problem: string };

interface Target {
  name: string;
  /** A valid payload for a new shop, and a function that sends a changed copy of it. */
  prepare: () => Promise<{ payload: unknown; send: (payload: unknown) => Promise<Outcome> }>;
}

function createCallableTarget({ operation, prepareCall }: OperationSample): Target {
  return {
    name: operation.name,
    prepare: async () => {
      const { client, payload } = await prepareCall(await createLiveBookableShop());
      async function send(data: unknown): Promise<Outcome> {
        const { error } = await client.callRaw(operation.name, data ?? null);
        if (error === undefined) return 'stored';
        return refusalDetailsSchema.safeParse(error.details).success ? 'unchanged' : { problem: error.status };
      }
      return { payload, send };
    },
  };
}

const textSchema = z.unknown().transform((value) => (typeof value === 'string' ? value : JSON.stringify(value ?? '')));
const fieldsSchema = z.record(z.string(), textSchema).catch({});

/** Whatever a mutation makes of a request, a browser can only send text. */
const portalPayloadSchema = z.object({ query: fieldsSchema, form: fieldsSchema }).catch({ query: {}, form: {} });

function createPortalTarget({ name, prepareRequest }: PortalSample): Target {
  return {
    name: `Portal: ${name}`,
    prepare: async () => {
      const { path, query, form } = await prepareRequest(await createLiveBookableShop());
      async function send(payload: unknown): Promise<Outcome> {
        const fields = portalPayloadSchema.parse(payload);
        const { status } = await sendPortalRequest({ path, query: fields.query, form: form && fields.form });
        if (status >= 500) return { problem: `status ${status}` };
        return form && status === 303 ? 'stored' : 'unchanged';
      }
      return { payload: { query, form }, send };
    },
  };
}

/** Sends every mutation of each callable's and portal form's valid request. */
export async function sendBadPayloads(report: Report): Promise<void> {
  const targets = [...OPERATION_SAMPLES.map(createCallableTarget), ...PORTAL_SAMPLES.map(createPortalTarget)];
  const problems: string[] = [];
  let sentCount = 0;
  let storedCount = 0;

  await runConcurrently(targets, async ({ name, prepare }) => {
    let prepared = await prepare();
    for (const mutation of listMutations(prepared.payload)) {
      const outcome = await prepared.send(mutation.apply(prepared.payload));
      sentCount += 1;
      if (outcome === 'stored') storedCount += 1;
      if (typeof outcome === 'object') problems.push(`${name}, ${mutation.description}: ${outcome.problem}`);
      // A stored change would make later payloads fail as repeats, before their own mutation is reached.
      if (outcome !== 'unchanged') prepared = await prepare();
    }
  });

  report.addFigure({
    name: `Payloads to ${targets.length} callables and portal requests`,
    value: `${sentCount} sent, ${storedCount} still valid`,
  });
  report.addProblems('Replies that are internal, 5xx or without a reason', problems);
}

import {
  createTestAbsence,
  createTestCategory,
  createTestId,
  createTestPhone,
  createTestProduct,
  createTestTimeBlock,
  createTestWorker,
  getShopDate,
} from '@chairday/backend/test/support';
import * as domain from '@chairday/domain';
import { defineSample, type SampleContext } from '../operation-sample';
import { takeFutureStart } from '../sample-data';

const ABSENCE_DAY_OFFSET = 100;

function takeFutureInterval(context: SampleContext): domain.Interval {
  const start = takeFutureStart(context);
  return { start, end: start + 30 * domain.MINUTE_MS };
}

function createItemRequest(): domain.CatalogItemRequest {
  const category = { category_id: createTestId(), new_category_name: 'Extras' };
  return { id: createTestId(), ...category, name: 'Hot towel', price_minor: 900, available: true };
}

async function createPhotoUrl({ call }: SampleContext): Promise<string> {
  return (await call(domain.createMediaUploadOperation, { kind: 'photo', byte_count: 1000 })).url;
}

async function createStoryRequest(context: SampleContext): Promise<domain.RequestOf<typeof domain.addStoryOperation>> {
  const url = await createPhotoUrl(context);
  return { story_id: createTestId(), kind: 'photo', media_url: url, thumb_url: url };
}

async function createStory(context: SampleContext): Promise<string> {
  return (await context.call(domain.addStoryOperation, await createStoryRequest(context))).id;
}

export const SETUP_SAMPLES = [
  defineSample(domain.saveCategoryOperation, () => ({ id: createTestId(), kind: 'service' as const, name: 'Beard' })),
  defineSample(domain.deleteCategoryOperation, async (context) => ({ id: (await createTestCategory(context)).id })),
  defineSample(domain.reorderCategoriesOperation, ({ service }) => ({
    kind: 'service' as const,
    ids: [service.category_id],
  })),
  defineSample(domain.saveServiceOperation, ({ worker }) => ({
    ...createItemRequest(),
    duration_min: 15,
    worker_ids: [worker.id],
  })),
  defineSample(domain.saveProductOperation, () => ({ ...createItemRequest(), stock_note: 'Two left' })),
  defineSample(domain.setCatalogItemStateOperation, async (context) => ({
    kind: 'product' as const,
    id: (await createTestProduct(context)).id,
    available: false,
    archived: true,
  })),
  defineSample(domain.addSuggestedServicesOperation, () => ({
    keys: domain.suggestedServiceKeySchema.options.slice(0, 2),
    haircut_price_minor: 2500,
  })),
  defineSample(domain.saveWorkerOperation, ({ worker }) => ({
    ...domain.saveWorkerOperation.request.parse(worker),
    id: createTestId(),
    phone: createTestPhone(),
  })),
  defineSample(domain.setWorkerActiveOperation, async (context) => ({
    id: (await createTestWorker(context)).id,
    active: false,
  })),
  defineSample(domain.setWorkingHoursOperation, ({ worker: { id, working_hours } }) => ({
    workers: [{ id, working_hours }],
  })),
  defineSample(domain.saveAbsenceOperation, (context) => {
    const date = getShopDate(context, ABSENCE_DAY_OFFSET);
    return { id: createTestId(), worker_id: context.worker.id, start_date: date, end_date: date, note: 'Course' };
  }),
  defineSample(domain.deleteAbsenceOperation, async (context) => {
    const fields = { worker_id: context.worker.id, start_date: getShopDate(context, ABSENCE_DAY_OFFSET) };
    return { id: (await createTestAbsence(context, fields)).id };
  }),
  defineSample(domain.saveTimeBlockOperation, (context) => ({
    id: createTestId(),
    worker_id: context.worker.id,
    ...takeFutureInterval(context),
    reason: 'Lunch',
  })),
  defineSample(domain.deleteTimeBlockOperation, async (context) => ({
    id: (await createTestTimeBlock(context, takeFutureInterval(context))).id,
  })),
  defineSample(domain.createMediaUploadOperation, () => ({ kind: 'photo' as const, byte_count: 1000 })),
  defineSample(domain.discardMediaOperation, async (context) => ({ url: await createPhotoUrl(context) })),
  defineSample(domain.addStoryOperation, createStoryRequest),
  defineSample(domain.reorderStoriesOperation, async (context) => ({ story_ids: [await createStory(context)] })),
  defineSample(domain.deleteStoryOperation, async (context) => ({ story_id: await createStory(context) })),
];

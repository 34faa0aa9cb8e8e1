import {
  expandToWholeDays,
  HOUR_MS,
  MINUTE_MS,
  saveTimeBlockOperation,
  SLOT_STEP_MIN,
  type Interval,
  type TimeBlock,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/create-id';
import { useDeleteTimeBlockMutation, useSaveTimeBlockMutation } from '../../api/time-blocks';
import { useWorkersQuery } from '../../api/workers';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';
import { FormTextField } from '../form/FormTextField';
import { SaveFooter } from '../form/SaveFooter';
import { useReassignmentOffer } from '../reassignment/use-reassignment-offer';
import { Chip, ChipBar, Section, Sheet, showToast, useCloseSheet } from '../ui';
import { PeriodFields } from './PeriodFields';
import { SuggestionChips } from './SuggestionChips';

const BLOCK_REASON_KEYS = ['lunch', 'break', 'training'] as const;
const CLOSURE_REASON_KEYS = ['holiday', 'training', 'renovation'] as const;
const STEP_MS = SLOT_STEP_MIN * MINUTE_MS;

interface TimeBlockSheetProps {
  /** The block to edit. The other props describe a new one. */
  block?: TimeBlock;
  workerId?: string | null;
  /** The default is the next quarter of an hour. */
  start?: number;
  /** Starts as a whole day for all workers. */
  isClosure?: boolean;
}

function createBlock({ workerId = null, start, isClosure }: TimeBlockSheetProps, timeZone: string): TimeBlock {
  const blockStart = start ?? Math.ceil(Date.now() / STEP_MS) * STEP_MS;
  const period = isClosure
    ? expandToWholeDays({ start: blockStart, end: blockStart + 1 }, timeZone)
    : { start: blockStart, end: blockStart + HOUR_MS };
  return { id: createId(), worker_id: workerId, reason: '', ...period };
}

export function TimeBlockSheet(props: TimeBlockSheetProps): ReactNode {
  const { block, isClosure } = props;
  const { t } = useTranslation();
  const { timezone } = useShop();
  const close = useCloseSheet();
  const offerReassignment = useReassignmentOffer();
  const saveBlock = useSaveTimeBlockMutation();
  const deleteBlock = useDeleteTimeBlockMutation();
  const [initialBlock] = useState(() => block ?? createBlock(props, timezone));
  // The preselected worker comes first, so that their chip is in view.
  const workers = (useWorkersQuery().data ?? [])
    .filter(({ id, active }) => active || id === block?.worker_id)
    .sort(
      (first, second) => Number(second.id === initialBlock.worker_id) - Number(first.id === initialBlock.worker_id),
    );
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(
    saveTimeBlockOperation.request,
    initialBlock,
  );
  const [workerId, start, end] = watch(['worker_id', 'start', 'end']);
  const newTitle = t(isClosure ? 'hours.closures.add' : 'hours.block.title');

  function changePeriod(period: Interval): void {
    setValue('start', period.start, { shouldDirty: true });
    setValue('end', period.end, { shouldDirty: true, shouldValidate: true });
  }

  const submitForm = handleSubmit((request) =>
    saveBlock.mutate(request, {
      onSuccess: (saved) => {
        close();
        offerReassignment({ kind: 'time_block', block: saved }, t('hours.block.saved'));
      },
    }),
  );

  function removeBlock(stored: TimeBlock): void {
    const undo = { label: t('common.actions.undo'), onPress: () => saveBlock.mutate(stored) };
    deleteBlock.mutate(
      { id: stored.id },
      {
        onSuccess: () => {
          close();
          showToast({ message: t('hours.block.deleted'), actions: [undo] });
        },
      },
    );
  }

  return (
    <Sheet
      title={block ? t('hours.block.editTitle') : newTitle}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <SaveFooter
          save={{ isLoading: saveBlock.isPending, onPress: () => void submitForm() }}
          remove={block && { isLoading: deleteBlock.isPending, onPress: () => removeBlock(block) }}
        />
      }
    >
      {!isClosure && (
        <Section title={t('hours.block.who')}>
          <ChipBar>
            {[{ id: null, name: t('hours.block.everyone') }, ...workers].map(({ id, name }) => (
              <Chip
                key={id ?? ''}
                label={name}
                isSelected={id === workerId}
                onPress={() => setValue('worker_id', id, { shouldDirty: true })}
              />
            ))}
          </ChipBar>
        </Section>
      )}
      <PeriodFields value={{ start, end }} error={formState.errors.end?.message} onChange={changePeriod} />
      <FormTextField control={control} name="reason" label={t('hours.block.reason')} returnKeyType="done" />
      <SuggestionChips
        suggestions={(isClosure ? CLOSURE_REASON_KEYS : BLOCK_REASON_KEYS).map((key) =>
          t(`hours.block.reasons.${key}`),
        )}
        onSelect={(text) => setValue('reason', text, { shouldDirty: true, shouldValidate: true })}
      />
    </Sheet>
  );
}

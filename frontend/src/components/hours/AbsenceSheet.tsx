import { saveAbsenceOperation, type Absence } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAbsenceMutation, useSaveAbsenceMutation } from '../../api/absences';
import { createId } from '../../api/create-id';
import { useWorkersQuery } from '../../api/workers';
import { useToday } from '../../hooks/use-clock';
import { useZodForm } from '../../hooks/use-zod-form';
import { FormTextField } from '../form/FormTextField';
import { SaveFooter } from '../form/SaveFooter';
import { useReassignmentOffer } from '../reassignment/use-reassignment-offer';
import { Row, Sheet, showToast, useCloseSheet } from '../ui';
import { DateField } from './PickerFields';
import { SuggestionChips } from './SuggestionChips';

const NOTE_KEYS = ['sick', 'vacation', 'dayOff'] as const;

interface AbsenceSheetProps {
  workerId: string;
  /** The day of a new absence. The default is today. */
  date?: string;
  /** The absence to edit. */
  absence?: Absence;
}

export function AbsenceSheet({ workerId, date, absence }: AbsenceSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const close = useCloseSheet();
  const offerReassignment = useReassignmentOffer();
  const saveAbsence = useSaveAbsenceMutation();
  const deleteAbsence = useDeleteAbsenceMutation();
  const worker = useWorkersQuery().data?.find(({ id }) => id === workerId);
  const [newId] = useState(createId);
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(
    saveAbsenceOperation.request,
    absence ?? { id: newId, worker_id: workerId, start_date: date ?? today, end_date: date ?? today, note: '' },
  );
  const [startDate, endDate] = watch(['start_date', 'end_date']);

  function changeField(name: 'start_date' | 'end_date' | 'note', value: string): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function changeStartDate(newDate: string): void {
    changeField('start_date', newDate);
    changeField('end_date', startDate === endDate || endDate < newDate ? newDate : endDate);
  }

  const submitForm = handleSubmit((request) =>
    saveAbsence.mutate(request, {
      onSuccess: (saved) => {
        close();
        offerReassignment({ kind: 'absence', absence: saved }, t('hours.absence.saved'));
      },
    }),
  );

  function removeAbsence(stored: Absence): void {
    const undo = { label: t('common.actions.undo'), onPress: () => saveAbsence.mutate(stored) };
    deleteAbsence.mutate(
      { id: stored.id },
      {
        onSuccess: () => {
          close();
          showToast({ message: t('hours.absence.deleted'), actions: [undo] });
        },
      },
    );
  }

  return (
    <Sheet
      title={t('hours.absence.title')}
      subtitle={worker?.name}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <SaveFooter
          save={{ isLoading: saveAbsence.isPending, onPress: () => void submitForm() }}
          remove={absence && { isLoading: deleteAbsence.isPending, onPress: () => removeAbsence(absence) }}
        />
      }
    >
      <Row gap="xl" align="flex-start">
        <DateField label={t('hours.firstDay')} date={startDate} onChange={changeStartDate} />
        <DateField
          label={t('hours.lastDay')}
          date={endDate}
          minDate={startDate}
          error={formState.errors.end_date?.message}
          onChange={(newDate) => changeField('end_date', newDate)}
        />
      </Row>
      <FormTextField control={control} name="note" label={t('hours.absence.note')} returnKeyType="done" />
      <SuggestionChips
        suggestions={NOTE_KEYS.map((key) => t(`hours.absence.notes.${key}`))}
        onSelect={(text) => changeField('note', text)}
      />
    </Sheet>
  );
}

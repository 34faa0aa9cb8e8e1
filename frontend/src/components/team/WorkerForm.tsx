import { listChangedWeekdays, type Service, type Worker } from '@chairday/domain';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/create-id';
import { useSaveWorkerMutation } from '../../api/workers';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';
import { SaveFooter } from '../form/SaveFooter';
import { useReassignmentOffer } from '../reassignment/use-reassignment-offer';
import { Badge, Screen, showToast } from '../ui';
import { AbsencesSection } from './AbsencesSection';
import { ActivationSection } from './ActivationSection';
import { createNewWorkerValues, createWorkerFormSchema, toWorkerFormValues } from './worker-form';
import { CommissionFields, HoursFields, IdentityFields, LimitFields, ServiceFields } from './WorkerFields';

interface WorkerFormProps {
  title: string;
  /** Undefined for a new worker. */
  worker: Worker | undefined;
  /** Archived ones included. */
  allServices: Service[];
}

export function WorkerForm({ title, worker, allServices }: WorkerFormProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const saveWorker = useSaveWorkerMutation();
  const offerReassignment = useReassignmentOffer();
  const [newId] = useState(createId);
  const services = useMemo(() => allServices.filter((service) => !service.archived), [allServices]);
  const initialValues = useMemo(
    () => (worker ? toWorkerFormValues(worker, services) : createNewWorkerValues(newId, shop, services)),
    [newId, services, shop, worker],
  );
  const { control, formState, handleSubmit, reset } = useZodForm(createWorkerFormSchema(shop.country), initialValues);
  const { isDirty } = formState;
  const leaveScreen = useDiscardGuard(isDirty);

  // The form opens on cached data. Until it is edited it follows the reload, so a save does not restore old values.
  useEffect(() => {
    if (!isDirty) reset(initialValues);
  }, [initialValues, isDirty, reset]);

  function confirmSave({ id, name, working_hours: after }: Worker): void {
    const message = t('team.form.saved', { name });
    const before = initialValues.working_hours;
    leaveScreen();
    if (worker === undefined || listChangedWeekdays(before, after).length === 0) showToast({ message });
    else offerReassignment({ kind: 'hours', changes: [{ workerId: id, before, after }] }, message);
  }

  const submitForm = handleSubmit((request) => saveWorker.mutate(request, { onSuccess: confirmSave }));

  return (
    <Screen
      title={title}
      actions={worker?.active === false && <Badge label={t('team.inactive')} tone="neutral" />}
      footer={<SaveFooter save={{ isLoading: saveWorker.isPending, onPress: () => void submitForm() }} />}
    >
      <IdentityFields control={control} />
      {worker?.active === true && <AbsencesSection workerId={worker.id} />}
      <HoursFields control={control} />
      <ServiceFields control={control} services={services} />
      <LimitFields control={control} />
      <CommissionFields control={control} />
      {worker && <ActivationSection worker={worker} />}
    </Screen>
  );
}

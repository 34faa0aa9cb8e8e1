import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui';
import { selectCustomer, selectServices, selectWorker, type BookingCustomer } from './booking-draft';
import { CustomerCard } from './CustomerCard';
import { ServicePicker } from './ServicePicker';
import { StartNowChip } from './StartNowChip';
import { TimePicker } from './TimePicker';
import type { BookingForm } from './use-booking-form';
import type { BookingOptions } from './use-booking-options';
import type { BookingMode } from './use-submit-booking';
import { WorkerPicker } from './WorkerPicker';

const SCOPES = ['single', 'following'] as const;

interface BookingFieldsProps {
  form: BookingForm;
  mode: BookingMode;
  options: BookingOptions;
  customer: BookingCustomer;
}

export function BookingFields({ form, mode, options, customer }: BookingFieldsProps): ReactNode {
  const { draft, criteria, editDraft } = form;
  const { t } = useTranslation();
  const serviceIds = criteria.services.map((service) => service.service_id);

  return (
    <>
      {typeof criteria.edited?.series_id === 'string' && (
        <SegmentedControl
          label={t('booking.scope.label')}
          options={SCOPES.map((scope) => ({ value: scope, label: t(`booking.scope.${scope}`) }))}
          value={draft.scope}
          onChange={(scope) => editDraft((latest) => ({ ...latest, scope }))}
        />
      )}
      {mode !== 'reschedule' && (
        <>
          <CustomerCard
            customer={customer}
            isPrefilled={draft.isPrefilled && serviceIds.length > 0}
            onChange={(selected) => editDraft((latest) => selectCustomer(latest, selected))}
          />
          <ServicePicker
            services={options.services}
            selectedIds={serviceIds}
            onChange={(ids) => editDraft((latest) => selectServices(latest, ids))}
          />
        </>
      )}
      {mode === 'reschedule' && <StartNowChip form={form} />}
      <WorkerPicker
        workers={options.workers}
        serviceIds={serviceIds}
        workerId={criteria.workerId}
        onChange={(workerId) => editDraft((latest) => selectWorker(latest, workerId))}
      />
      <TimePicker form={form} />
    </>
  );
}

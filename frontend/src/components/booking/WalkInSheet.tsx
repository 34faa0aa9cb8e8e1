import { sumBy } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Button, ListSkeleton, OfflineBanner, QueryContent, Section, Sheet } from '../ui';
import { selectCustomer, selectServices, selectWorker } from './booking-draft';
import { BookingOptionsContent } from './BookingOptionsContent';
import { CustomerCard } from './CustomerCard';
import { SaveErrorNotice } from './SaveErrorNotice';
import { ServicePicker } from './ServicePicker';
import { useBookingText } from './use-booking-text';
import { canBook } from './use-booking-options';
import { useWalkIn } from './use-walk-in';
import { WalkInWorkers } from './WalkInWorkers';

export function WalkInSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const { getWorkerName } = useBookingText();
  const { draft, setDraft, now, services, optionsQuery, assignmentsQuery, assignment, isSaving, error, submit } =
    useWalkIn();
  const selectedIds = services.map((service) => service.service_id);

  function getSubmitLabel(): string {
    if (services.length === 0) return t('booking.submit.needsService');
    if (assignment === undefined) return t('booking.walkIn.needsWorker');
    const values = { time: formatTime(assignment.start), worker: getWorkerName(assignment.workerId) };
    return t(assignment.start === now ? 'booking.walkIn.startNow' : 'booking.walkIn.startAt', values);
  }

  const footer = canBook(optionsQuery.data) && (
    <>
      {error && <SaveErrorNotice error={error} />}
      <Button
        label={getSubmitLabel()}
        detail={services.length > 0 ? formatMoney(sumBy(services, (service) => service.price_minor)) : undefined}
        isDisabled={services.length === 0 || assignment === undefined}
        isLoading={isSaving}
        requiresConnection
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet title={t('common.walkIn')} hasUnsavedChanges={draft.customer?.kind === 'guest'} footer={footer}>
      <OfflineBanner />
      <BookingOptionsContent query={optionsQuery}>
        {(options) => (
          <>
            <CustomerCard
              customer={draft.customer ?? { kind: 'none' }}
              isPrefilled={draft.isPrefilled && services.length > 0}
              // A walk-in goes to whoever is free, so the usual worker is not filled in.
              onChange={(customer) =>
                setDraft((latest) => ({ ...selectCustomer(latest, customer), workerId: latest.workerId }))
              }
            />
            <ServicePicker
              wraps
              services={options.services}
              selectedIds={selectedIds}
              onChange={(serviceIds) => setDraft((latest) => selectServices(latest, serviceIds))}
            />
            <Section title={t('booking.worker.title')}>
              <QueryContent query={assignmentsQuery} skeleton={<ListSkeleton rowCount={options.workers.length} />}>
                {(assignments) => (
                  <WalkInWorkers
                    workers={options.workers}
                    serviceIds={selectedIds}
                    options={assignments}
                    selectedId={assignment?.workerId}
                    now={now}
                    onSelect={(workerId) => setDraft((latest) => selectWorker(latest, workerId))}
                  />
                )}
              </QueryContent>
            </Section>
          </>
        )}
      </BookingOptionsContent>
    </Sheet>
  );
}

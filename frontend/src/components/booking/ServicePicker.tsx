import { LIMITS, type BookedService } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { Button, CheckRow, ChipBar, ListCard, openSheet, Row, Section, Sheet, TextButton, useCloseSheet } from '../ui';
import { ChoiceChip } from './ChoiceChip';

const WRAPPED_CHIP_COUNT = 8;

interface ServicePickerProps {
  services: BookedService[];
  selectedIds: string[];
  onChange: (serviceIds: string[]) => void;
}

function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

function canToggle(ids: string[], id: string): boolean {
  return ids.includes(id) || ids.length < LIMITS.servicesPerAppointment;
}

function AllServicesSheet({ services, selectedIds: initialIds, onChange }: ServicePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatter();
  const close = useCloseSheet();
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function toggleService(serviceId: string): void {
    const serviceIds = toggleId(selectedIds, serviceId);
    setSelectedIds(serviceIds);
    onChange(serviceIds);
  }

  return (
    <Sheet title={t('booking.services.all')} footer={<Button label={t('common.actions.done')} onPress={close} />}>
      <ListCard>
        {services.map(({ service_id, name, duration_min, price_minor }) => (
          <CheckRow
            key={service_id}
            title={name}
            subtitle={joinDetails(formatDuration(duration_min), formatMoney(price_minor))}
            value={selectedIds.includes(service_id)}
            isDisabled={!canToggle(selectedIds, service_id)}
            onChange={() => toggleService(service_id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

/** Chips on one scrolling line, or with `wraps` the first few on several lines. */
export function ServicePicker({
  services,
  selectedIds,
  onChange,
  wraps,
}: ServicePickerProps & { wraps?: boolean }): ReactNode {
  const { t } = useTranslation();
  // A selection that was made elsewhere moves to the front. A tapped chip stays under the finger.
  const [order, setOrder] = useState({ leadingIds: selectedIds, selectedKey: selectedIds.join() });
  if (order.selectedKey !== selectedIds.join()) setOrder({ leadingIds: selectedIds, selectedKey: selectedIds.join() });
  const getRank = (service: BookedService): number => (order.leadingIds.includes(service.service_id) ? 0 : 1);

  function toggleService(serviceId: string): void {
    const serviceIds = toggleId(selectedIds, serviceId);
    setOrder({ ...order, selectedKey: serviceIds.join() });
    onChange(serviceIds);
  }

  const chips = [...services]
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ service_id, name }) => {
      const isSelected = selectedIds.includes(service_id);
      return (
        <ChoiceChip
          key={service_id}
          role="checkbox"
          label={name}
          icon={isSelected ? 'checkmark' : undefined}
          isSelected={isSelected}
          isDisabled={!canToggle(selectedIds, service_id)}
          onPress={() => toggleService(service_id)}
        />
      );
    });
  const openAllServices = (): void =>
    openSheet(<AllServicesSheet services={services} selectedIds={selectedIds} onChange={onChange} />);

  return (
    <Section
      title={t('booking.services.title')}
      action={<TextButton label={t('booking.services.all')} onPress={openAllServices} />}
    >
      {wraps ? (
        <Row wraps>{chips.slice(0, Math.max(WRAPPED_CHIP_COUNT, order.leadingIds.length))}</Row>
      ) : (
        <ChipBar>{chips}</ChipBar>
      )}
    </Section>
  );
}

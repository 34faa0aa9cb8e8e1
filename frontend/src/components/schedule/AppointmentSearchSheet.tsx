import { toInstant, type Appointment } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentSearchQuery } from '../../api/appointments';
import { useCustomerSearchQuery } from '../../api/customer-search';
import { useWorkersQuery } from '../../api/workers';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { StatusBadge } from '../appointment/StatusBadge';
import { EmptyState, ListCard, ListRow, QueryContent, SearchField, Section, Sheet, useCloseSheet } from '../ui';
import { useAppointmentText } from './use-appointment-text';

interface SelectProps {
  onSelect: (appointment: Appointment) => void;
}

function ResultSection({
  title,
  appointments,
  onSelect,
}: SelectProps & { title: string; appointments: Appointment[] }): ReactNode {
  const { getCustomerName, formatSlot } = useAppointmentText(useWorkersQuery().data ?? []);
  if (appointments.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {appointments.map((item) => (
          <ListRow
            key={item.id}
            title={getCustomerName(item)}
            subtitle={formatSlot(item)}
            trailing={<StatusBadge status={item.status} />}
            onPress={() => onSelect(item)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function CustomerAppointments({ customerIds, onSelect }: SelectProps & { customerIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useAppointmentSearchQuery(customerIds, toInstant(today, 0, useShop().timezone));
  return (
    <QueryContent query={query}>
      {(appointments) =>
        appointments.length === 0 ? (
          <EmptyState illustration="search" title={t('schedule.search.noMatches')} />
        ) : (
          <>
            <ResultSection
              title={t('schedule.search.upcoming')}
              appointments={appointments.filter(({ date }) => date >= today)}
              onSelect={onSelect}
            />
            <ResultSection
              title={t('schedule.search.past')}
              appointments={appointments.filter(({ date }) => date < today)}
              onSelect={onSelect}
            />
          </>
        )
      }
    </QueryContent>
  );
}

function SearchResults({ searchText, onSelect }: SelectProps & { searchText: string }): ReactNode {
  return (
    <QueryContent query={useCustomerSearchQuery(searchText)}>
      {(customers) => <CustomerAppointments customerIds={customers.map(({ id }) => id)} onSelect={onSelect} />}
    </QueryContent>
  );
}

export function AppointmentSearchSheet({ onSelect }: SelectProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const [searchText, setSearchText] = useState('');

  function selectAppointment(appointment: Appointment): void {
    close();
    onSelect(appointment);
  }

  return (
    <Sheet
      title={t('schedule.search.title')}
      isTall
      toolbar={
        <SearchField label={t('schedule.search.field')} value={searchText} onChangeText={setSearchText} autoFocus />
      }
    >
      {searchText.trim() === '' ? (
        <EmptyState
          illustration="search"
          title={t('schedule.search.prompt')}
          message={t('schedule.search.promptHint')}
        />
      ) : (
        <SearchResults searchText={searchText} onSelect={selectAppointment} />
      )}
    </Sheet>
  );
}

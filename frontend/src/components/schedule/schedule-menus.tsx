import type { Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShopNavigation } from '../../navigation/routes';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { AbsenceSheet } from '../hours/AbsenceSheet';
import { TimeBlockSheet } from '../hours/TimeBlockSheet';
import { openSheet, OptionSheet } from '../ui';

const ACTIONS = [
  { value: 'newAppointment', icon: 'add' },
  { value: 'blockTime', icon: 'ban-outline' },
  { value: 'addAbsence', icon: 'calendar-clear-outline' },
  { value: 'editWorker', icon: 'create-outline' },
] as const;
const SLOT_ACTIONS = ACTIONS.slice(0, 2);

interface WorkerMenuProps {
  worker: Worker;
  date: string;
  /** The slot that was held. Without one, the menu is about the worker's whole day. */
  start?: number;
  /** Where a new block starts. */
  blockStart?: number;
}

function WorkerMenu({ worker, date, start, blockStart }: WorkerMenuProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatList, formatTime } = useFormatter();
  const navigation = useShopNavigation();
  const day = formatDay(date, useToday());
  const runAction = {
    newAppointment: () => openSheet(<NewAppointmentSheet date={date} start={start} workerId={worker.id} />),
    blockTime: () => openSheet(<TimeBlockSheet workerId={worker.id} start={blockStart} />),
    addAbsence: () => openSheet(<AbsenceSheet workerId={worker.id} date={date} />),
    editWorker: () => navigation.navigate('WorkerEdit', { workerId: worker.id }),
  };
  return (
    <OptionSheet
      title={worker.name}
      subtitle={start === undefined ? day : formatList([day, formatTime(start)])}
      options={(start === undefined ? ACTIONS : SLOT_ACTIONS).map((action) => ({
        ...action,
        title: t(`schedule.${action.value}`),
        requiresConnection: true,
      }))}
      onSelect={(action) => runAction[action]()}
    />
  );
}

export function openSlotMenu(worker: Worker, date: string, start: number): void {
  openSheet(<WorkerMenu worker={worker} date={date} start={start} blockStart={start} />);
}

export function openWorkerMenu(worker: Worker, date: string, blockStart: number | undefined): void {
  openSheet(<WorkerMenu worker={worker} date={date} blockStart={blockStart} />);
}

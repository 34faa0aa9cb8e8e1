import { isActiveStatus, toInstant } from '@chairday/domain';
import { useEffect, useRef, useState } from 'react';
import type { ScheduleData } from '../../api/availability';
import { MOTION_DURATION_MS } from '../../theme';
import { playHaptic, useIsOffline } from '../ui';
import type { CardLayout, DayLayout, DayView } from './day-layout';
import { openSlotMenu } from './schedule-menus';
import {
  findCard,
  findSlot,
  getDropSlot,
  type DragOffset,
  type Point,
  type Slot,
  type TimelineMetrics,
} from './timeline-metrics';
import { useAppointmentMove } from './use-appointment-move';
import type { HoldHandlers } from './use-hold-gesture';

export interface CardDrag {
  phase: 'held' | 'saving' | 'returning';
  card: CardLayout;
  origin: Slot;
  /** Where the lifted copy of the card is drawn. */
  slot: Slot;
}

function isSameSlot(first: Slot, second: Slot): boolean {
  return first.columnIndex === second.columnIndex && first.minute === second.minute;
}

/** What a hold on the grid does: it lifts an open appointment for dragging, or offers the actions of a free slot. */
export function useCardDrag(
  data: ScheduleData,
  { date, timeZone }: DayView,
  layout: DayLayout,
  metrics: TimelineMetrics,
): HoldHandlers & { drag: CardDrag | null } {
  const isOffline = useIsOffline();
  const moveAppointment = useAppointmentMove(data);
  const [drag, setDrag] = useState<CardDrag | null>(null);
  // Gesture events can arrive before the render that follows the previous one.
  const heldRef = useRef<CardDrag | null>(null);

  useEffect(() => {
    if (drag?.phase !== 'returning') return;
    const timer = setTimeout(() => setDrag(null), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [drag]);

  function holdCard(held: CardDrag): void {
    heldRef.current = held;
    setDrag(held);
  }

  function onHoldStart(point: Point): void {
    const slot = findSlot(metrics, point);
    const column = slot && layout.columns[slot.columnIndex];
    if (!column || drag?.phase === 'saving') return;
    const card = findCard(layout, metrics, point);
    const isBlocked = column.blocks.some(({ start, end }) => start <= slot.minute && slot.minute < end);
    if (card === undefined && !isBlocked) {
      playHaptic('impact');
      openSlotMenu(column.worker, date, toInstant(date, slot.minute, timeZone));
    } else if (card && isActiveStatus(card.appointment.status) && !isOffline) {
      const origin = { columnIndex: slot.columnIndex, minute: card.start };
      playHaptic('impact');
      holdCard({ phase: 'held', card, origin, slot: origin });
    }
  }

  function onHoldMove(offset: DragOffset): void {
    const held = heldRef.current;
    if (held === null) return;
    const slot = getDropSlot(metrics, held.card, offset);
    if (isSameSlot(slot, held.slot)) return;
    playHaptic('selection');
    holdCard({ ...held, slot });
  }

  function onHoldEnd(offset: DragOffset | null): void {
    const held = heldRef.current;
    if (held === null) return;
    heldRef.current = null;
    const slot = offset ? getDropSlot(metrics, held.card, offset) : held.origin;
    const worker = layout.columns[slot.columnIndex]?.worker;
    const returnCard = (): void => setDrag({ ...held, phase: 'returning', slot: held.origin });
    if (worker === undefined || isSameSlot(slot, held.origin)) {
      returnCard();
      return;
    }
    moveAppointment(
      { appointment: held.card.appointment, worker, start: toInstant(date, slot.minute, timeZone) },
      {
        onSaving: () => setDrag({ ...held, phase: 'saving', slot }),
        onSaved: () => setDrag(null),
        onRejected: returnCard,
      },
    );
  }

  return { drag, isDragging: drag?.phase === 'held', onHoldStart, onHoldMove, onHoldEnd };
}

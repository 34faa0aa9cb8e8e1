import {
  changeAppointmentStatusOperation,
  moveAppointmentsOperation,
  saveAppointmentOperation,
  undoAppointmentChangeOperation,
} from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleChangeAppointmentStatus } from './change-status';
import { handleMoveAppointments } from './move-appointments';
import { handleSaveAppointment } from './save-appointment';
import { handleUndoAppointmentChange } from './undo-change';

export const saveAppointment = createShopCallable(saveAppointmentOperation, handleSaveAppointment);
export const moveAppointments = createShopCallable(moveAppointmentsOperation, handleMoveAppointments);
export const changeAppointmentStatus = createShopCallable(
  changeAppointmentStatusOperation,
  handleChangeAppointmentStatus,
);
export const undoAppointmentChange = createShopCallable(undoAppointmentChangeOperation, handleUndoAppointmentChange);

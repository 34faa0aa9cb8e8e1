import {
  deleteAbsenceOperation,
  saveAbsenceOperation,
  saveWorkerOperation,
  setWorkerActiveOperation,
  setWorkingHoursOperation,
} from '@chairday/domain';
import { createShopCallable } from '../platform/callable';
import { handleDeleteAbsence, handleSaveAbsence } from './absences';
import { handleSaveWorker, handleSetWorkerActive, handleSetWorkingHours } from './workers';

export const saveWorker = createShopCallable(saveWorkerOperation, handleSaveWorker, {
  secrets: ['MEDIA_SECRET_ACCESS_KEY'],
});
export const setWorkerActive = createShopCallable(setWorkerActiveOperation, handleSetWorkerActive);
export const setWorkingHours = createShopCallable(setWorkingHoursOperation, handleSetWorkingHours);
export const saveAbsence = createShopCallable(saveAbsenceOperation, handleSaveAbsence);
export const deleteAbsence = createShopCallable(deleteAbsenceOperation, handleDeleteAbsence);

import { createContext, useContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface SheetEntry {
  id: number;
  element: ReactElement;
}

export const useSheetStore = create<{ sheets: SheetEntry[] }>(() => ({ sheets: [] }));

let nextSheetId = 1;

/** Shows `element`, a component that renders a `Sheet`, above the open ones. Its props are fixed at this call. */
export function openSheet(element: ReactElement): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, { id: nextSheetId++, element }] }));
}

export function closeSheet(sheetId: number): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== sheetId) }));
}

/** Sheets are drawn above the navigator, so a sheet calls this before it navigates. */
export function closeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}

export const SheetIdContext = createContext(0);

/** Returns a function that closes the sheet in which the calling component is shown. */
export function useCloseSheet(): () => void {
  const sheetId = useContext(SheetIdContext);
  return () => closeSheet(sheetId);
}

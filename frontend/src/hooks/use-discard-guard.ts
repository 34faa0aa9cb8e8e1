import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToDiscardChanges } from '../components/ui';

/** Asks before a screen with unsaved changes is left. Returns a function that goes back without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else askToDiscardChanges(() => navigation.dispatch(data.action));
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}

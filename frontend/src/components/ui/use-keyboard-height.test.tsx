import { act, renderHook } from '@testing-library/react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { useKeyboardHeight } from './use-keyboard-height';

function emitKeyboardEvent(eventName: string, height: number): void {
  const [, listener] =
    jest.mocked(KeyboardEvents.addListener).mock.calls.findLast(([name]) => name === eventName) ?? [];
  act(() => listener?.({ ...KeyboardController.state(), height }));
}

test('reports the height when the keyboard starts to open', () => {
  const { result } = renderHook(useKeyboardHeight);
  emitKeyboardEvent('keyboardWillShow', 336);
  expect(result.current).toBe(336);
});

test('reports 0 when the keyboard starts to close', () => {
  const { result } = renderHook(useKeyboardHeight);
  emitKeyboardEvent('keyboardWillShow', 336);
  emitKeyboardEvent('keyboardWillHide', 336);
  expect(result.current).toBe(0);
});

import { act, renderHook } from '@testing-library/react-native';
import { useScheduleView } from './use-schedule-view';

jest.mock('../../hooks/use-shop', () => ({ useShop: () => ({ timezone: 'America/New_York' }) }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-06-08T03:59:00Z') }));
afterEach(() => jest.useRealTimers());

test('the view follows today across midnight in the shop’s zone', () => {
  const { result } = renderHook(() => useScheduleView(undefined));
  expect(result.current.view.date).toBe('2027-06-07');

  act(() => jest.advanceTimersByTime(70_000));

  expect(result.current.view.date).toBe('2027-06-08');
});

test('a selected date stays across midnight', () => {
  const { result } = renderHook(useScheduleView, { initialProps: { date: '2027-06-10' } });

  act(() => jest.advanceTimersByTime(70_000));

  expect(result.current.view.date).toBe('2027-06-10');
});

test('returning to the tab without parameters keeps the selection', () => {
  const { result, rerender } = renderHook(useScheduleView, { initialProps: { date: '2027-06-10', status: 'pending' } });

  rerender(undefined);

  expect(result.current.view).toMatchObject({ date: '2027-06-10', statusFilter: 'pending' });
});

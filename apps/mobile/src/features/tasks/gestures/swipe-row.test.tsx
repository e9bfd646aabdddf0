import { createTestServices } from '@planner/test/create-test-services';
import { act, render, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ServicesContext } from '../../../platform/use-services';
import { SwipeRow } from './swipe-row';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

const services = createTestServices();

function TestRow({ itemId, onSwipe }) {
  const action = { label: 'Complete', icon: Check, color: 'success', onPress: onSwipe };
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SwipeRow itemId={itemId} rightSwipeAction={action} leftSwipeAction={action} />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

test.each([
  ['re-rendered for the same item runs its action', 'first', 1],
  ['recycled for another item runs no action', 'second', 0],
])('a swipe during which the row is %s', async (_name, itemId, expectedCallCount) => {
  const onSwipe = jest.fn();
  await render(<TestRow itemId="first" onSwipe={onSwipe} />);
  const swipe = createGestureController(getByGestureTestId('swipe-first'));
  await act(async () => swipe.begin());
  await act(async () => swipe.activate());

  await screen.rerender(<TestRow itemId={itemId} onSwipe={onSwipe} />);
  await act(async () => swipe.end({ translationX: 120 }));

  expect(onSwipe).toHaveBeenCalledTimes(expectedCallCount);
});

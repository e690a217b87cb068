import { renderAsync } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ActionMenu } from './ActionMenu';

it('closes on a downward swipe', async () => {
  const onClose = jest.fn();
  await renderAsync(<ActionMenu visible title="Video" actions={[]} onClose={onClose} />);

  fireGestureHandler(getByGestureTestId('dismissSwipe'), [{ translationY: 30 }]);

  expect(onClose).toHaveBeenCalledTimes(1);
});

import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Sheet } from './Sheet';

test('the back button closes an open sheet and not its screen, and is given back afterwards', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const onClose = jest.fn();
  const { unmount } = render(
    <Sheet label="Mute" onClose={onClose}>
      {null}
    </Sheet>,
  );

  const [, pressBack] = listen.mock.lastCall!;
  expect(pressBack({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);

  unmount();
  expect(remove).toHaveBeenCalledTimes(listen.mock.calls.length);
});

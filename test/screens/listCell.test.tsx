import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ui/ListCell';

test('a layout event that was queued before recycling reaches only the new handler', () => {
  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" index={9} onLayout={oldHandler} />);
  const queuedHandler = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<ListCell testID="cell" index={0} onLayout={newHandler} />);
  queuedHandler({});

  expect(newHandler).toHaveBeenCalledTimes(1);
  expect(oldHandler).not.toHaveBeenCalled();
});

import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 52 } } };

test('a recycled cell reports a delayed layout event to its current handler', async () => {
  const onPreviousLayout = jest.fn();
  const onCurrentLayout = jest.fn();
  await render(<ListCell onLayout={onPreviousLayout} />);
  const dispatchLayout = screen.root!.props.onLayout;
  await screen.rerender(<ListCell onLayout={onCurrentLayout} />);
  dispatchLayout(LAYOUT_EVENT);
  expect(onPreviousLayout).not.toHaveBeenCalled();
  expect(onCurrentLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('an unmounted cell ignores a delayed layout event', async () => {
  const onLayout = jest.fn();
  await render(<ListCell onLayout={onLayout} />);
  const dispatchLayout = screen.root!.props.onLayout;
  await screen.unmount();
  dispatchLayout(LAYOUT_EVENT);
  expect(onLayout).not.toHaveBeenCalled();
});

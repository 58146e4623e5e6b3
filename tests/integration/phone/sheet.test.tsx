import { render, screen, waitFor } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { I18nextProvider } from 'react-i18next';
import { Modal, Text } from 'react-native';

import { MenuSheet, Sheet } from '@/components';
import { useSheet } from '@/features/common/useSheet';
import { createTranslator } from '@/i18n/createTranslator';

import { press, renderApp } from '../../support/renderApp';

const i18n = createTranslator();

function Translated({ children }: { children: React.ReactNode }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function PhotoMenu({ onChoose }: { onChoose(): void }) {
  const sheet = useSheet();
  return (
    <>
      <Text role="button" onPress={sheet.open}>
        Open
      </Text>
      <MenuSheet {...sheet.control} items={[{ label: 'Photo', icon: Camera, onPress: onChoose }]} />
    </>
  );
}

test('a menu item runs after the modal window has unmounted', async () => {
  const countModals = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  render(<PhotoMenu onChoose={countModals} />, { wrapper: Translated });
  await press('Open');
  await press('Photo');
  await waitFor(() => expect(countModals).toHaveBeenCalledTimes(1));
  expect(countModals).toHaveReturnedWith(0);
});

test('a screen reader can dismiss a sheet through its backdrop', async () => {
  const onClose = jest.fn();
  render(
    <Sheet isOpen onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
    { wrapper: Translated },
  );
  await press('Dismiss');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a link that opens another screen closes the open sheet', async () => {
  const app = await renderApp({ path: 'calendar' });
  await press('Take a break');
  await screen.findByRole('button', { name: 'Dismiss' });
  await app.openLink('alerts');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
});

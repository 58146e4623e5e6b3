import moment from 'moment';
import { type ReactNode, useRef } from 'react';
import { Modal } from 'react-native';

import { Button, Card, Row } from '@/components';
import type { DateTimePickerProps } from '@/platform/core';
import { fonts, spacing, useTheme } from '@/theme';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const input = useRef<HTMLInputElement>(null);
  const formatValue = (value?: Date) => value && moment(value).format(FORMATS[props.mode]);

  function confirm(): void {
    if (input.current?.reportValidity()) {
      const parts = { date: moment(props.value).format(FORMATS.date), time: '12:00' };
      parts[props.mode] = input.current.value;
      props.onConfirm(new Date(`${parts.date}T${parts.time}`));
    }
  }

  return (
    props.isVisible && (
      <Modal transparent onRequestClose={props.onCancel}>
        <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: colors.shadow }}>
          <Card>
            <input
              ref={input}
              required
              aria-label={`Picked ${props.mode}`}
              type={props.mode}
              defaultValue={formatValue(props.value)}
              min={formatValue(props.minimumDate)}
              max={formatValue(props.maximumDate)}
              style={{ padding: spacing.md, font: `17px ${fonts.regular}`, colorScheme: scheme }}
            />
            <Row gap="sm">
              <Button variant="secondary" label="Cancel" onPress={props.onCancel} />
              <Button label="Confirm" onPress={confirm} />
            </Row>
          </Card>
        </div>
      </Modal>
    )
  );
}

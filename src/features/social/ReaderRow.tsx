import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, Row, useIsLargeText } from '@/components';
import { UserAvatar } from '@/features/common/UserAvatar';
import { useReaderName } from '@/features/common/useReaderName';
import { spacing } from '@/theme';

import type { Reader } from './queries';

interface ReaderRowProps {
  reader: Reader;
  /** A hidden profile has no picture and does not open. */
  isProfileHidden?: boolean;
  /** The buttons at the end of the row. With large text they move below it. */
  children: ReactNode;
}

export function ReaderRow({ reader, isProfileHidden, children }: ReaderRowProps): ReactNode {
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const openProfile = () => navigation.navigate('Reader', { userId: reader.id });
  return (
    <>
      <ListRow
        title={useReaderName(reader)}
        leading={<UserAvatar user={reader} isImageHidden={isProfileHidden} />}
        trailing={isStacked ? undefined : children}
        onPress={isProfileHidden ? undefined : openProfile}
      />
      {isStacked && (
        <Row gap="sm" justify="flex-end" style={styles.stackedActions}>
          {children}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stackedActions: { paddingBottom: spacing.md } });

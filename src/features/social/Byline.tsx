import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text, Touchable } from '@/components';
import { UserAvatar } from '@/features/common/UserAvatar';
import { useReaderName } from '@/features/common/useReaderName';
import { sizes, spacing } from '@/theme';

import type { Reader } from './queries';

interface BylineProps {
  reader: Reader;
  detail: string;
  /** A hidden profile has no picture and does not open. */
  isProfileHidden?: boolean;
}

/** The avatar and name above an update or a review. */
export function Byline({ reader, detail, isProfileHidden }: BylineProps): ReactNode {
  const navigation = useNavigation();
  const content = (
    <>
      <UserAvatar size={38} user={reader} isImageHidden={isProfileHidden} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {useReaderName(reader)}
        </Text>
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      </Column>
    </>
  );
  if (isProfileHidden) {
    return <View style={styles.byline}>{content}</View>;
  }
  return (
    <Touchable
      style={styles.byline}
      onPress={() => navigation.navigate('Reader', { userId: reader.id })}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});

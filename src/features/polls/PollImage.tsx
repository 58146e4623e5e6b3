import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/features/media/useMediaUri';
import { createStyles, radii } from '@/theme';

/** It is decorative: the option's label describes it. */
export function PollImage({ mediaId, size }: { mediaId: string; size: number }): ReactNode {
  const styles = useStyles();
  const uri = useMediaUri(mediaId);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderRadius: radii.small, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
}));

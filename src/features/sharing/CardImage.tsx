import { type ReactNode, useEffect, useState } from 'react';
import { Image } from 'react-native';

import { createStyles, radii } from '@/theme';

const PLACEHOLDER_ASPECT_RATIO = 4 / 5;

/** A shared card at the full width and its own proportions. */
export function CardImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  useEffect(() => {
    const keepPlaceholder = () => undefined;
    Image.getSize(uri, (width, height) => setAspectRatio(width / height), keepPlaceholder);
  }, [uri]);
  return (
    <Image accessible aria-label={label} source={{ uri }} style={[styles.image, { aspectRatio }]} />
  );
}

const useStyles = createStyles((colors) => ({
  image: { width: '100%', borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
}));

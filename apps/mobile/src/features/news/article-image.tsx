import { getNewsImage, type NewsImage } from '@home-energy/core/api/news';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { useWasFocused } from '../../app/navigation.ts';
import { useApiQuery } from '../../data/index.ts';
import { createStyles, Icon, radius } from '../../ui/index.ts';

/** Takes its final size at once, so that the text does not move when the image arrives. */
export function ArticleImage({ image: { id, alt, aspectRatio } }: { image: NewsImage }) {
  const styles = useStyles();
  // A tab that is only preloaded spends no mobile data on pictures.
  const skip = !useWasFocused();
  const { data, error } = useApiQuery(getNewsImage, { params: { imageId: id } }, { skip });
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {data && (
        <Image
          source={{ uri: data.imageUrl }}
          accessible={alt !== ''}
          aria-label={alt}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!data && error && <Icon icon={ImageOff} color="secondary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));

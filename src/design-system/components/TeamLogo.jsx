import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

const HEIGHT = 40;
const MAX_WIDTH = 200;

/** Shows a logo of any aspect ratio at a fixed height. */
export default function TeamLogo({uri, label}) {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri}}
      resizeMode="contain"
      style={[styles.logo, {width: Math.min(HEIGHT * aspectRatio, MAX_WIDTH)}]}
    />
  );
}

const styles = StyleSheet.create({
  logo: {height: HEIGHT, maxWidth: '100%'},
});

import {View} from 'react-native';

/** A browser reports no load error of an iframe, so `onError` is never called. */
export default function WebViewer({url, onLoad, style}) {
  return (
    <View style={style}>
      <iframe
        className="fill-parent"
        data-testid="web-viewer"
        title={url}
        src={url}
        sandbox="allow-scripts allow-forms"
        onLoad={() => onLoad?.()}
      />
    </View>
  );
}

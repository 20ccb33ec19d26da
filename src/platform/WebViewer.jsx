import {useEffect} from 'react';
import {WebView} from 'react-native-webview';

const isWebUrl = url => /^https?:\/\//i.test(url);

export default function WebViewer({url, onLoad, onError, style}) {
  // Android does not pass the first URL to onShouldStartLoadWithRequest.
  const isAllowed = isWebUrl(url);

  useEffect(() => {
    if (!isAllowed) {
      onError?.(new Error('url must start with http:// or https://'));
    }
  }, [isAllowed, onError]);

  if (!isAllowed) {
    return null;
  }
  // The view stays blank once the system has ended its process.
  const handleProcessEnd = () => onError?.(new Error('The web view’s process has ended'));
  return (
    <WebView
      source={{uri: url}}
      // The library hands URLs outside this list to other apps, so the filter below decides instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isWebUrl(request.url)}
      // Stand phones are shared, so each page starts without cookies or history.
      incognito
      allowsBackForwardNavigationGestures
      onLoad={() => onLoad?.()}
      onError={({nativeEvent}) => onError?.(new Error(nativeEvent.description))}
      onRenderProcessGone={handleProcessEnd}
      onContentProcessDidTerminate={handleProcessEnd}
      containerStyle={style}
    />
  );
}

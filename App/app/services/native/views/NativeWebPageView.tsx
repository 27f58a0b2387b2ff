import { WebView } from 'react-native-webview';

import type { WebPageViewProps } from '../../NativeViews';
import { ViewLoadingIndicator } from './ViewLoadingIndicator';

export function NativeWebPageView({ url, shouldLoadUrl, onError, style }: WebPageViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      // The next account on this phone must not inherit a PayPal session.
      incognito
      // A separate window on Android would bypass shouldLoadUrl.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
      startInLoadingState
      renderLoading={() => <ViewLoadingIndicator />}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // A 4xx page can be a challenge that the user has to complete.
        if (nativeEvent.statusCode >= 500) onError();
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      containerStyle={style}
    />
  );
}

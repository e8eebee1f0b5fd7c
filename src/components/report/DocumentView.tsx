import { WebView } from 'react-native-webview';
import { layout } from '../ui/layout';

interface Props {
  html: string;
}

export function DocumentView({ html }: Props) {
  return (
    <WebView
      aria-label="Report"
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      // Addresses outside the whitelist would be handed to the browser, so all come to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      incognito
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      style={layout.fill}
    />
  );
}

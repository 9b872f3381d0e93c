/**
 * Shown in place of the app when the browser lets the site store nothing.
 */

import { useColorScheme, View } from 'react-native';
import { SchemeContext } from '../src/design-system/appearance';
import Notice from '../src/design-system/components/Notice';
import PushButton from '../src/design-system/components/PushButton';
import ScrollBody from '../src/design-system/components/ScrollBody';
import { palettes } from '../src/design-system/palettes';

const HOW_TO_ALLOW = [
  'Spades Score keeps your games in this browser. Allow cookies and site data for this site, then reload.',
  'Chrome: in Settings, open Site settings and allow sites to save data.',
  'iPhone: in Settings, open Safari, then Advanced, and turn off Block All Cookies.',
].join('\n\n');

export default function SiteDataBlocked() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext.Provider value={scheme}>
      <View style={{ flex: 1, backgroundColor: palettes[scheme].ground }}>
        <ScrollBody>
          <Notice icon="warning" title="Site data is blocked" detail={HOW_TO_ALLOW}>
            <PushButton label="Reload" onPress={() => window.location.reload()} />
          </Notice>
        </ScrollBody>
      </View>
    </SchemeContext.Provider>
  );
}

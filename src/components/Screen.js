/**
 * The frame of every screen: title bar, body and dock, clear of system bars and the keyboard.
 * One that `isFull` takes the whole width, and not a centred column. One that `isList` does its
 * own scrolling, and one that `placesNotices` draws them itself.
 */

import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { themedStyles } from '../design-system/appearance';
import ScrollBody from '../design-system/components/ScrollBody';
import TitleBar from '../design-system/components/TitleBar';
import { FullPageContext } from '../design-system/room';
import Notices from './Notices';

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.card },
  body: { flex: 1, backgroundColor: palette.ground },
}));

export default function Screen({
  title,
  subtitle = '',
  isTab = false,
  isList = false,
  isFull = false,
  placesNotices = false,
  action = null,
  dock = null,
  children,
}) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom };
  return (
    <View style={[dock ? styles.frame : styles.body, insets]}>
      {/* Padding on Android too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <FullPageContext.Provider value={isFull}>
          <TitleBar title={title} subtitle={subtitle} hasBack={!isTab} action={action} />
          <View style={styles.body}>
            {isList ? children : <ScrollBody>{children}</ScrollBody>}
            {!placesNotices && <Notices />}
          </View>
          {dock}
        </FullPageContext.Provider>
      </KeyboardAvoidingView>
    </View>
  );
}

Screen.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  isTab: PropTypes.bool,
  isList: PropTypes.bool,
  isFull: PropTypes.bool,
  placesNotices: PropTypes.bool,
  action: PropTypes.node,
  dock: PropTypes.node,
  children: PropTypes.node.isRequired,
};

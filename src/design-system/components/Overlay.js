/**
 * A sheet or a dialog, shown for as long as it is mounted.
 *
 * `children` is a function of `close(then)`. Only the first call counts, and `then` runs once the
 * overlay has gone, since iOS cannot present a modal while another is still up. While it
 * `holdsInput`, a stray tap outside does not close it. Given `onLeave`, Back and a tap outside call
 * that instead of closing it. `onShown` gets `close` too.
 */

import { useState } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import { themedStyles } from '../appearance';
import deferred from '../deferred';
import { NOTHING_TO_REVEAL, RevealContext } from '../reveal';
import { isJustPressed, shieldSpotOf } from '../tapShield';
import { inRow, pageColumn, space, TOUCH_SIZE } from '../tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import SpotShield from './SpotShield';

const Modal = deferred(() => import('react-native-modal'));

const IN_MS = 140;
// Whatever was chosen waits for this.
const OUT_MS = 60;

// The library's own event comes before iOS has dismissed the modal.
const GONE_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

const useStyles = themedStyles((palette) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  stage: { flex: 1, pointerEvents: 'box-none' },
  sheetStage: { justifyContent: 'flex-end' },
  dialogStage: { justifyContent: 'center', paddingHorizontal: space.xl },
  box: {
    ...pageColumn,
    maxHeight: '88%',
    gap: space.sm,
    paddingTop: space.sm,
    backgroundColor: palette.card,
  },
  sheet: { borderTopLeftRadius: space.lg, borderTopRightRadius: space.lg },
  dialog: { maxWidth: 400, borderRadius: space.lg, borderWidth: 1, borderColor: palette.line },
  heading: { ...inRow, minHeight: TOUCH_SIZE },
  title: { flex: 1 },
}));

export default function Overlay({
  title,
  kind,
  holdsInput = false,
  onShown = () => {},
  onLeave = undefined,
  onClosed,
  children,
}) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // The library misses a turned tablet or a resized window, and would shade only a part of it.
  const { width, height } = useSafeAreaFrame();
  const [closing, setClosing] = useState(null);
  const clearOfNotches = { paddingTop: top, marginLeft: left, marginRight: right };
  const isSheet = kind === 'sheet';
  const paddingBottom = space.lg + (isSheet ? bottom : 0);

  const close = (afterwards) => setClosing((first) => first ?? { afterwards });
  const dismiss = onLeave ?? (() => close());
  const finish = () => {
    onClosed();
    closing?.afterwards?.();
  };

  const pressBackdrop = (event) => {
    // The second half of the tap that opened this overlay.
    if (isJustPressed()) return;
    shieldSpotOf(event);
    if (!holdsInput) dismiss();
  };

  // A screen reader leaves by Close, Cancel or its own escape gesture.
  const backdrop = (
    <Pressable
      testID="backdrop"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={pressBackdrop}
      style={styles.backdrop}
    />
  );

  return (
    <Modal
      isVisible={!closing}
      accessibilityLabel={title}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={IN_MS}
      animationOutTiming={OUT_MS}
      backdropTransitionInTiming={IN_MS}
      backdropTransitionOutTiming={OUT_MS}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      customBackdrop={backdrop}
      onBackButtonPress={dismiss}
      onAccessibilityEscape={dismiss}
      onModalShow={() => onShown(close)}
      {...{ [GONE_EVENT]: finish }}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, styles[`${kind}Stage`], clearOfNotches]}
      >
        <View style={[styles.box, styles[kind], { paddingBottom }]}>
          <View style={styles.heading}>
            <AppText preset="title" accessibilityRole="header" style={styles.title}>
              {title}
            </AppText>
            {isSheet && <IconButton icon="close" label="Close" testID="close" onPress={dismiss} />}
          </View>
          <RevealContext.Provider value={NOTHING_TO_REVEAL}>
            {children(close)}
          </RevealContext.Provider>
        </View>
      </KeyboardAvoidingView>
      <SpotShield />
    </Modal>
  );
}

Overlay.propTypes = {
  title: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(['sheet', 'dialog']).isRequired,
  holdsInput: PropTypes.bool,
  onShown: PropTypes.func,
  onLeave: PropTypes.func,
  onClosed: PropTypes.func.isRequired,
  children: PropTypes.func.isRequired,
};

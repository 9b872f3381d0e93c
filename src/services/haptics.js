import haptics from 'react-native-haptic-feedback';

// On Android this kind goes through performHapticFeedback, which needs no VIBRATE permission.
export const tick = () => haptics.trigger('clockTick', { ignoreAndroidSystemSettings: false });

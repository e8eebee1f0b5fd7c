// react-native-keyboard-controller, with a keyboard that has a height. Its own mock's never opens.
const { createElement, useSyncExternalStore } = require('react');
const { Keyboard, ScrollView, View } = require('react-native');
const { device } = require('./fakeDevice');

Keyboard.dismiss = () => device.setKeyboardHeight(0);

function subscribe(listener) {
  const { listeners } = device.keyboard;
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useKeyboardState(select) {
  const height = useSyncExternalStore(subscribe, () => device.keyboard.height);
  return select({ isVisible: height > 0, height });
}

function KeyboardStickyView({ offset: { opened = 0 } = {}, style, ...props }) {
  const translateY = useKeyboardState(({ isVisible, height }) => (isVisible ? opened - height : 0));
  return createElement(View, { ...props, style: [style, { transform: [{ translateY }] }] });
}

module.exports = {
  KeyboardProvider: 'KeyboardProvider',
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView,
  useKeyboardState,
};

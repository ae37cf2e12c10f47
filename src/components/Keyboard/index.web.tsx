// A browser makes room for its own keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScroll, View as KeyboardAvoider } from 'react-native';

// These packages type only their roots, which would bundle much that is not used.

declare module 'react-native-progress/Circle' {
  export {Circle as ProgressCircle} from 'react-native-progress';
}

declare module 'react-native-gesture-handler/lib/module/components/GestureHandlerRootView' {
  export {GestureHandlerRootView as default} from 'react-native-gesture-handler';
}

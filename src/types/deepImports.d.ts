// The package types only its root, which would bundle much that is not used.

declare module 'react-native-progress/Circle' {
  export {Circle as ProgressCircle} from 'react-native-progress';
}

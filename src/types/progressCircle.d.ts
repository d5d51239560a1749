// The package types only its root, which would bundle three more shapes.
declare module 'react-native-progress/Circle' {
  export {Circle as default} from 'react-native-progress';
}

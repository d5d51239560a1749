import 'react-native';

// Props that react-native-web passes to the DOM and phones ignore.
declare module 'react-native' {
  interface TextProps {
    lang?: string;
    'aria-level'?: number;
  }
  interface TextInputProps {
    'aria-invalid'?: boolean;
  }
  interface PressableProps {
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface ModalProps {
    'aria-label'?: string;
  }
}

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import icons from '../../src/assets/icons.json';

test('each icon has its code from the full font', () => {
  expect(icons).toEqual(
    Object.fromEntries(Object.keys(icons).map(name => [name, glyphs[name]])),
  );
});

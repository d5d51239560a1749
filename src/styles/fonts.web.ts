import {Asset} from 'expo-asset';
import bold from '../assets/fonts/Pretendard-Bold.woff2';
import regular from '../assets/fonts/Pretendard-Regular.woff2';
import icons from '../assets/icons.ttf';

function addFace(
  family: string,
  asset: number,
  descriptors: FontFaceDescriptors,
): void {
  document.fonts.add(
    new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, descriptors),
  );
}

addFace('Pretendard', regular, {weight: '400', display: 'swap'});
addFace('Pretendard', bold, {weight: '700', display: 'swap'});
addFace('Icons', icons, {display: 'block'});

/** A browser fetches a font when it is first used and redraws by itself, so nothing waits. */
export const useBundledFonts = (): boolean => true;

import {Asset} from 'expo-asset';
import icons from '../assets/fonts/MaterialDesignIcons.ttf';
import bold from '../assets/fonts/Pretendard-Bold.woff2';
import regular from '../assets/fonts/Pretendard-Regular.woff2';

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
addFace('MaterialDesignIcons', icons, {display: 'block'});

/** A browser fetches a font when it is first used and redraws by itself, so nothing waits. */
export const useBundledFonts = (): boolean => true;

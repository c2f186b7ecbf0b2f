import { EXTRAS, type Section } from '@photo-cleaner/core/model/options';
import Copy from 'lucide-react-native/icons/copy';
import EyeClosed from 'lucide-react-native/icons/eye-closed';
import Focus from 'lucide-react-native/icons/focus';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Scaling from 'lucide-react-native/icons/scaling';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type { Glyph } from '../../ui/Icon';

export const SECTION_ICONS: Record<Section, Glyph> = {
  exact: Copy,
  resaved: Scaling,
  burst: GalleryHorizontalEnd,
  near: Images,
  blurry: Focus,
  eyes: EyeClosed,
  failed: ImageOff,
  screenshots: Smartphone,
  videos: Video,
};

export function isExtra(section: Section): boolean {
  return EXTRAS.some((extra) => extra === section);
}

import type { ReactElement } from 'react';
import { PhotoView } from '../../../modules/photo-engine/src/native';
import type { PhotoImageProps } from '../types';

export function PhotoImage(props: PhotoImageProps): ReactElement {
  return <PhotoView {...props} accessibilityElementsHidden />;
}

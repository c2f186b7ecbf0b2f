import { EYES_CLOSED_BELOW } from '@photo-cleaner/core/cleanup/flaws';
import type { Box } from '@photo-cleaner/core/model/analysis';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { Icon } from '../../ui/Icon';
import { Text, typeStyles } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { strings } from './strings';
import type { FrameProps } from './useStage';
import { RENDERINGS } from './ZoomablePhoto';
import { zoomOnto } from './zoomGeometry';

const SIDE = 52;
export const FACE_STRIP_HEIGHT = SIDE + typeStyles.caption.lineHeight;
const SEEN_WITHOUT_SCROLLING = 4;
const FACE_SHARE_OF_SIDE = 0.8;

function CloseUp({ photo, box }: { photo: PhotoRef; box: Box }): ReactNode {
  const styles = useStyles();
  const { PhotoImage } = usePlatform();
  const scale = (SIDE * FACE_SHARE_OF_SIDE) / Math.max(box.width * photo.width, box.height * photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const left = SIDE / 2 - (box.x + box.width / 2) * width;
  const top = SIDE / 2 - (box.y + box.height / 2) * height;
  return (
    <View style={styles.closeUp}>
      <PhotoImage
        assetId={photo.assetId}
        version={photo.modifiedAt}
        pixels={Math.min(RENDERINGS.detailed, PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height)))}
        fit="contain"
        style={{ position: 'absolute', left, top, width, height }}
      />
    </View>
  );
}

function FacesOfFrame({ frame, stage }: FrameProps): ReactNode {
  const styles = useStyles();
  if (frame.details.status !== 'done' || frame.details.value.faces.length === 0) return null;
  const { photo, faces } = frame.details.value;
  const name = stage.staged.length > 1 ? strings.frame(frame.index) : null;
  const closedBelow = EYES_CLOSED_BELOW[stage.shown.strictness ?? 'balanced'];
  const closeUps = faces.map(({ box, eyesOpen }, index) => ({ box, index, areClosed: (eyesOpen ?? 1) < closedBelow }));
  if (closeUps.length > SEEN_WITHOUT_SCROLLING) closeUps.sort((a, b) => Number(b.areClosed) - Number(a.areClosed));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.faces}>
      {closeUps.map(({ box, index, areClosed }) => (
        <Touchable
          key={index}
          label={[areClosed && strings.eyesClosed, strings.face(index), name].filter(Boolean).join(', ')}
          accessibilityHint={strings.zoomToFace}
          onPress={() => stage.zoom.glideTo(zoomOnto(box))}
          style={styles.face}
        >
          <CloseUp photo={photo} box={box} />
          {areClosed && (
            <>
              <View style={styles.ring}>
                <View style={styles.mark}>
                  <Icon icon={EyeOff} size={12} color="photoGround" />
                </View>
              </View>
              <Text variant="caption" isStrong>
                {strings.eyesClosed}
              </Text>
            </>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Close-ups of a frame's faces. It takes the same room under both frames, so that they stay equal in size. */
export function FaceStrip(props: FrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <FacesOfFrame {...props} />
    </View>
  );
}

const SQUARE = { width: SIDE, height: SIDE, borderRadius: radius.small, overflow: 'hidden' } as const;

const useStyles = themedStyles((colors) => ({
  strip: { minHeight: FACE_STRIP_HEIGHT },
  faces: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  face: { alignItems: 'center', borderRadius: radius.small },
  closeUp: { ...SQUARE, backgroundColor: colors.fill, zIndex: -1 },
  ring: {
    ...SQUARE,
    position: 'absolute',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    borderWidth: 2,
    borderColor: colors.text,
  },
  mark: { padding: 2, borderTopRightRadius: space.xs, backgroundColor: colors.text },
}));

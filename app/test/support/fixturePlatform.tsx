import { DAY, MINUTE } from '@photo-cleaner/core/model/time';
import { View } from 'react-native';
import type { ScoreFixture } from '../../../test/fakes/fixtureAnalyzer';
import { aPhoto } from '../../../test/fakes/photos';
import type { PhotoImageProps, Platform } from '../../src/platform/types';
import scores from '../fixtures/scores.json';
import { fakeDevice } from './fakeDevice';

const ids = Object.keys(scores);

function PhotoImage({ assetId, style }: PhotoImageProps) {
  const hue = Math.round((360 * ids.indexOf(assetId)) / ids.length);
  return <View aria-hidden style={[style, { backgroundColor: `hsl(${hue}, 45%, 60%)` }]} />;
}

/** Chosen by `PHOTO_CLEANER_LIBRARY=fixture`: a freshly installed phone whose photos have the fixture's scores. */
export async function createPlatform(): Promise<Platform> {
  const yesterday = Date.now() - DAY;
  const takenAt = (id: string) => yesterday + ids.indexOf(id.replace('-copy', '')) * MINUTE;
  const device = fakeDevice({
    photos: ids.map((id) => aPhoto(id, { createdAt: takenAt(id) })),
    contents: { 'harbour-copy': 'harbour' },
    scores: scores as ScoreFixture,
    access: 'undetermined',
  });
  return { ...device, PhotoImage };
}

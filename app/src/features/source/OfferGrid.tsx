import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, sizes, space, themedStyles } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import type { Offer } from './offers';

const COVER_SIZE = 200;
const RING = 3;

interface OfferGridProps {
  label: string;
  offers: readonly Offer[];
  chosen: Offer | undefined;
  onChoose: (offer: Offer) => void;
  header?: ReactElement;
}

function OfferCard({ offer, isChosen, onPress }: { offer: Offer; isChosen: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const label = [offer.name, ...offer.details].join(', ');
  return (
    <Touchable role="radio" label={label} aria-checked={isChosen} onPress={onPress} style={styles.card}>
      <View style={[styles.ring, isChosen && styles.chosenRing]}>
        <Thumbnail photo={offer.cover} size={COVER_SIZE} style={styles.cover} />
        {isChosen && (
          <View style={styles.tick}>
            <Icon icon={Check} size={18} color="onAccent" />
          </View>
        )}
      </View>
      <View style={styles.words}>
        <Text variant="detail" isStrong numberOfLines={3}>
          {offer.name}
        </Text>
        {offer.details.map((detail) => (
          <Text key={detail} variant="caption" color="secondary">
            {detail}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

export function OfferGrid({ label, offers, chosen, onChoose, header }: OfferGridProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // The list spans the window, so that it also scrolls from beside the column.
  const margin = Math.max(0, (width - sizes.column) / 2) + space.sm;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <FlashList
        data={offers}
        extraData={chosen}
        numColumns={width < sizes.column ? 2 : 3}
        keyExtractor={(offer) => offer.key}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: margin, paddingVertical: space.sm }}
        renderItem={({ item }) => <OfferCard offer={item} isChosen={item === chosen} onPress={() => onChoose(item)} />}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1 },
  card: { gap: 2, padding: RING, paddingBottom: space.md },
  ring: { padding: 2, borderWidth: RING, borderColor: 'transparent', borderRadius: radius.card + RING + 2 },
  chosenRing: { borderColor: colors.accent },
  cover: { aspectRatio: 1, borderRadius: radius.card },
  tick: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    padding: space.xs,
    borderRadius: radius.capsule,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  words: { paddingHorizontal: 6 },
}));

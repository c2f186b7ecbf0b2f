import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { Mosaic } from '../../ui/Mosaic';
import { Text } from '../../ui/Text';
import { radius, sizes, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Offer } from './offers';

const SHAPES = { square: { aspectRatio: 1, columns: 2 }, wide: { aspectRatio: 2, columns: 1 } };
const RING = 3;

interface OfferGridProps {
  label: string;
  shape: keyof typeof SHAPES;
  offers: readonly Offer[];
  chosen: Offer | undefined;
  onChoose: (offer: Offer) => void;
  header?: ReactElement;
}

interface OfferCardProps {
  offer: Offer;
  width: number;
  aspectRatio: number;
  isChosen: boolean;
  onPress: () => void;
}

function OfferCard({ offer, width, aspectRatio, isChosen, onPress }: OfferCardProps): ReactNode {
  const styles = useStyles();
  const label = [offer.name, ...offer.details].join(', ');
  return (
    <Touchable role="radio" label={label} aria-checked={isChosen} onPress={onPress} style={styles.card}>
      <View style={[styles.ring, isChosen && styles.chosenRing]}>
        <Mosaic
          photos={offer.covers}
          arrangement="lead"
          icon={Images}
          width={width}
          style={[styles.cover, { aspectRatio }]}
        />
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

export function OfferGrid({ label, shape, offers, chosen, onChoose, header }: OfferGridProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // The list spans the window, so that it also scrolls from beside the column.
  const margin = Math.max(0, (width - sizes.column) / 2) + space.sm;
  const columns = SHAPES[shape].columns + (width < sizes.column ? 0 : 1);
  const card = { width: (width - 2 * margin) / columns, aspectRatio: SHAPES[shape].aspectRatio };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <List
        data={offers}
        extraData={chosen}
        numColumns={columns}
        keyExtractor={(offer) => offer.key}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: margin, paddingVertical: space.sm }}
        renderItem={({ item }) => (
          <OfferCard {...card} offer={item} isChosen={item === chosen} onPress={() => onChoose(item)} />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1 },
  card: { gap: 2, padding: RING, paddingBottom: space.md },
  ring: { padding: 2, borderWidth: RING, borderColor: 'transparent', borderRadius: radius.card + RING + 2 },
  chosenRing: { borderColor: colors.accent },
  cover: { borderRadius: radius.card },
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

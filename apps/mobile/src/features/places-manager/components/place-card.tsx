import type { Place } from '@gatepost/api-schema';
import {
  Card,
  IconButton,
  SPACING,
  Text,
  useWrappingStyle,
} from '@gatepost/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export interface PlaceCardProps {
  place: Place;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: number) => void;
  onEdit: () => void;
}

const MIN_TEXT_WIDTH = 120;

export function PlaceCard({
  place,
  isFirst,
  isLast,
  onMove,
  onEdit,
}: PlaceCardProps): ReactElement {
  const { t } = useTranslation('placesManager');
  const textStyle = useWrappingStyle(MIN_TEXT_WIDTH);
  const { name, gateCount } = place;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={textStyle}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="textSecondary">
          {gateCount === 0
            ? t('noGates')
            : t('gateCount', { count: gateCount })}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon={ChevronUp}
          label={t('moveUp', { name })}
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('moveDown', { name })}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon={Pencil}
          label={t('edit', { name })}

          onPress={onEdit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 0,
    paddingVertical: SPACING[3],
    paddingEnd: SPACING[2],
  },

  actions: { flexDirection: 'row', alignItems: 'center' },
});

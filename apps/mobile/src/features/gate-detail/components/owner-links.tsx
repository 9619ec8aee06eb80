import {
  Card,
  Icon,
  ListGroup,
  ListRow,
  SIZES,
  SPACING,
  Text,
  Touchable,
  useWrappingStyle,
} from '@gatepost/ui';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';

const TILES = [
  { routeName: 'share', icon: UserPlus },
  { routeName: 'activity', icon: History },
  { routeName: 'settings', icon: Settings },
] as const;

/** At the default text size; narrower tiles wrap onto further rows. */
const MIN_TILE_WIDTH = 80;

export function OwnerLinks({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('gateDetail');
  const isInAssistant = useClientState(
    (state) => gate.id in state.voiceSettings
  );
  const tileStyle = useWrappingStyle(MIN_TILE_WIDTH);

  return (
    <>
      <View style={styles.tiles}>
        {TILES.map(({ routeName, icon }) => (
          <Touchable
            key={routeName}
            onPress={() => router.navigate(`/gates/${gate.id}/${routeName}`)}
            style={tileStyle}
          >
            <Card style={styles.tileContent}>
              <Icon icon={icon} size={SIZES.iconLarge} />
              <Text variant="smallStrong">{t(`links.${routeName}`)}</Text>
            </Card>
          </Touchable>
        ))}
      </View>
      <ListGroup>
        <ListRow
          icon={Mic}
          title={t(isInAssistant ? 'links.voiceAdded' : 'links.voice')}
          value={isInAssistant ? t('links.added') : undefined}
          onPress={() => router.navigate(`/gates/${gate.id}/voice`)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING[3] },
  tileContent: {
    alignItems: 'center',
    gap: SPACING[1],
    paddingVertical: SPACING[3],
    paddingHorizontal: SPACING[1],
  },
});

import { Button, EmptyState, ScreenList } from '@gatepost/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerScreen } from '../../../components/drawer-screen.tsx';
import { InitialLoadState } from '../../../components/initial-load-state.tsx';
import { OfflineEditBanner } from '../../../components/query-status.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { EditPlaceSheet } from '../components/edit-place-sheet.tsx';
import { NewPlaceSheet } from '../components/new-place-sheet.tsx';
import { PlaceCard } from '../components/place-card.tsx';
import { usePlaceOrder } from '../hooks/use-place-order.ts';

export function PlacesManagerScreen(): ReactElement {
  const { t } = useTranslation('placesManager');
  const client = useClient();
  const hasGateList = useClientState((state) => state.hasGateList);
  const { places, movePlace } = usePlaceOrder();
  const [isCreating, setIsCreating] = useState(false);
  const [editedPlaceId, setEditedPlaceId] = useState<string | null>(null);
  const editedPlace = places.find(({ id }) => id === editedPlaceId);

  return (
    <DrawerScreen
      title={t('title')}
      isScrollable={false}
      footer={
        <>
          <OfflineEditBanner />
          <Button
            label={t('newPlace')}
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        </>
      }
    >
      <ScreenList
        data={places}
        onRefresh={client.synchronizeState}
        renderItem={({ item: place, index }) => (
          <PlaceCard
            place={place}
            isFirst={index === 0}
            isLast={index === places.length - 1}
            onMove={(indexOffset) => movePlace(index, index + indexOffset)}
            onEdit={() => setEditedPlaceId(place.id)}
          />
        )}
        ListEmptyComponent={
          hasGateList ? (
            <EmptyState
              icon={MapPin}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <InitialLoadState />
          )
        }
      />
      {isCreating && <NewPlaceSheet onClose={() => setIsCreating(false)} />}
      {editedPlace && (
        <EditPlaceSheet
          place={editedPlace}
          onClose={() => setEditedPlaceId(null)}
        />
      )}
    </DrawerScreen>
  );
}
